import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import { captureState } from '../support/captureState';
import { getButton } from '../support/directory';
import { openNewListingEditor } from '../support/listingEditor';
import { choosePhotos } from '../support/uploads';

const HAVE_ENOUGH_DATA = 4;
const TWO_DAYS_MS = 2 * 24 * 60 * 60_000;

async function denyCameraPermission(page: Page): Promise<void> {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

test('uploads and their draft', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const addButton = page.getByRole('button', { name: t('listingEditor:photos.add') });
  await openNewListingEditor(page, t);
  await addButton.click();
  await captureState(page, 'source', page.getByRole('dialog'));
  await denyCameraPermission(page);
  await getButton(page, t('uploads:takePhoto')).click();
  await captureState(page, 'camera-denied', t('uploads:camera.deniedTitle'));

  const releaseUploads = await device.delayRoute('POST /uploads');
  await choosePhotos(page, t, 3);
  await captureState(page, 'uploading', page.getByRole('progressbar'));
  await releaseUploads();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await device.failRoute('POST /uploads');
  await addButton.click();
  await choosePhotos(page, t, 1);
  await captureState(page, 'failed', page.getByRole('alert'));

  await device.restart();
  await openNewListingEditor(page, t);
  await captureState(page, 'draft', t('listingEditor:photos.missing', { count: 1 }));
  await getButton(page, t('listingEditor:photos.label', { position: 2 })).click();
  await captureState(page, 'actions', page.getByRole('dialog'));

  await page.clock.setSystemTime(Date.now() + TWO_DAYS_MS);
  await device.restart();
  await openNewListingEditor(page, t);
  await captureState(page, 'draft-expired', t('listingEditor:photos.missing', { count: 3 }));
});

test('the camera', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser(), permissions: ['camera'] });
  await openNewListingEditor(page, t);
  await getButton(page, t('listingEditor:photos.add')).click();
  await getButton(page, t('uploads:takePhoto')).click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  // Chromium's test video is animated, and a capture needs a still screen.
  await video.evaluate((element: HTMLVideoElement) => element.pause());
  await captureScreen(page, 'camera');

  await getButton(page, t('uploads:camera.capture')).click();
  await captureState(page, 'camera-review', t('uploads:camera.confirm'));
  await getButton(page, t('uploads:camera.confirm')).click();
  await getButton(page, t('listingEditor:photos.label', { position: 1 })).click();
  await captureState(page, 'viewer', page.getByRole('dialog', { name: t('ui:photoViewer') }));
});
