import type { Locator, Page } from '@playwright/test';

import { createListing } from '../../dev/seed/directory';
import { captureScreen, expect, test } from '../support';
import {
  BUSINESS_ADDRESS,
  BUSINESS_NAME,
  chooseProofDocument,
  fillAboutSection,
  openMyListings,
  openNewListingEditor,
} from '../support/listingEditor';
import { choosePhotos } from '../support/uploads';

const HAVE_ENOUGH_DATA = 4;

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView({ block: 'start' });
  });
}

async function denyCameraPermission(page: Page): Promise<void> {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}

test('new listing', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const submitButton = page.getByRole('button', { name: t('listingEditor:submit') });
  await openNewListingEditor(page, t);
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'editor-empty');

  await submitButton.click();
  await expect(page.getByText(t('listingEditor:about.categoryRequired'))).toBeVisible();
  await captureScreen(page, 'editor-invalid');

  await fillAboutSection(page, t);
  await page
    .getByRole('textbox', { name: t('listingEditor:location.address') })
    .fill(BUSINESS_ADDRESS);
  const suggestion = page.getByRole('button', { name: /Brooklyn|Bwouklin/ }).first();
  await expect(suggestion).toBeVisible();
  await captureScreen(page, 'editor-suggestions');

  await suggestion.click();
  await expect(page.getByText(t('listingEditor:location.pin'))).toBeVisible();
  await captureScreen(page, 'editor-location');

  await page.getByRole('button', { name: t('listingEditor:hours.addFirstSchedule') }).click();
  await page.getByRole('button', { name: t('listingEditor:hours.addRange') }).click();
  await page
    .getByRole('combobox', { name: t('listingEditor:hours.closes') })
    .last()
    .selectOption('02:00');
  await scrollToTop(page.getByRole('heading', { name: t('listingEditor:hours.title') }));
  await captureScreen(page, 'editor-hours');

  await page
    .getByRole('textbox', { name: t('listingEditor:contact.phone.label') })
    .fill('(718) 555-0142');
  await device.failRoute('POST /listings');
  await submitButton.click();
  await expect(page.getByText(t('common:errors.network'))).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: t('listingEditor:contact.title') }));
  await captureScreen(page, 'editor-error');

  await page.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'editor-discard');
});

test('photos', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const addButton = page.getByRole('button', { name: t('listingEditor:photos.add') });
  await openNewListingEditor(page, t);

  await addButton.click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'photo-source');

  await denyCameraPermission(page);
  await page.getByRole('button', { name: t('uploads:takePhoto') }).click();
  await expect(page.getByText(t('uploads:camera.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'camera-denied');

  const releaseUploads = await device.delayRoute('POST /uploads');
  await choosePhotos(page, t, 3);
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await captureScreen(page, 'photos-uploading');

  await releaseUploads();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await device.failRoute('POST /uploads');
  await addButton.click();
  await choosePhotos(page, t, 1);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'photos-failed');
});

test('camera', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser(), permissions: ['camera'] });
  await openNewListingEditor(page, t);
  await page.getByRole('button', { name: t('listingEditor:photos.add') }).click();
  await page.getByRole('button', { name: t('uploads:takePhoto') }).click();
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  // Chromium's test video is animated, and a capture needs a still screen.
  await video.evaluate((element: HTMLVideoElement) => element.pause());
  await captureScreen(page, 'camera');

  await page.getByRole('button', { name: t('uploads:camera.capture') }).click();
  const confirmButton = page.getByRole('button', { name: t('uploads:camera.confirm') });
  await expect(confirmButton).toBeVisible();
  await captureScreen(page, 'camera-review');

  await confirmButton.click();
  await page
    .getByRole('button', { name: t('listingEditor:photos.label', { position: 1 }), exact: true })
    .click();
  await expect(page.getByRole('dialog', { name: t('ui:photoViewer') })).toBeVisible();
  await captureScreen(page, 'photo-viewer');
});

test('locality picker', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser() });
  await openNewListingEditor(page, t);
  await page.getByRole('button', { name: t('listingEditor:location.chooseNearestTown') }).click();
  await expect(page.getByText(t('localities:promptTitle'))).toBeVisible();
  await captureScreen(page, 'locality-picker');

  await page.getByRole('searchbox').fill('santiago');
  await expect(page.getByRole('button', { name: /^Santiago/ }).first()).toBeVisible();
  await captureScreen(page, 'locality-picker-results');

  await page.getByRole('searchbox').fill('zzqqxx');
  await expect(page.getByText(t('localities:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'locality-picker-empty');
});

test('my businesses without listings', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const restoreRoute = await device.failRoute('GET /me/listings');
  await openMyListings(page, t);
  await expect(page.getByText(t('ui:errorTitle'))).toBeVisible();
  await captureScreen(page, 'my-businesses-error');

  await restoreRoute();
  const releaseRoute = await device.delayRoute('GET /me/listings');
  await page.getByRole('button', { name: t('common:actions.retry') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'my-businesses-loading');

  await releaseRoute();
  await expect(page.getByText(t('listingEditor:myListings.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'my-businesses-empty');
});

test('my businesses in each status', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  const longName =
    'Coopérative des artisanes et artisans du fer découpé de Croix-des-Bouquets Nord';
  for (const [status, fields] of [
    ['hidden', { name: 'Lakay Transfè', category: 'professional_service' }],
    ['pending', { name: longName, category: 'shop', address: 'Croix-des-Bouquets' }],
    ['rejected', { name: 'Bèl Très Studio', category: 'salon' }],
    ['active', { name: BUSINESS_NAME }],
  ] as const) {
    const { id } = await createListing(owner, { address: BUSINESS_ADDRESS, ...fields });
    await backend.runSql('UPDATE listings SET status = $1, verified = $2 WHERE id = $3', [
      status,
      status === 'active',
      id,
    ]);
  }
  await backend.runSql(
    "UPDATE listing_details SET rejection_reason = 'Please add the suite number.'",
  );
  const { page } = await openDevice({ user: owner });
  await openMyListings(page, t);
  await expect(page.getByText(t('listingEditor:statuses.active'), { exact: true })).toBeVisible();
  await captureScreen(page, 'my-businesses');

  await page
    .getByRole('button', { name: t('listingEditor:myListings.options', { name: BUSINESS_NAME }) })
    .click();
  await page.getByRole('menuitem', { name: t('common:actions.delete') }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'my-businesses-delete');
  await page.getByRole('button', { name: t('common:actions.cancel') }).click();

  await page
    .getByRole('button', { name: t('listingEditor:myListings.edit', { name: BUSINESS_NAME }) })
    .click();
  const nameField = page.getByRole('textbox', { name: t('listingEditor:about.name') });
  await nameField.fill('Gwo Chodyè Kitchen');
  await page.getByRole('button', { name: t('common:actions.save') }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'editor-rename-warning');

  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('common:actions.save') })
    .click();
  await expect(page.getByText(t('listingEditor:saved'))).toBeVisible();
  await captureScreen(page, 'my-businesses-pending');
});

test('verification', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  await createListing(owner, { name: BUSINESS_NAME, address: BUSINESS_ADDRESS });
  const device = await openDevice({ user: owner });
  const { page } = device;
  const openButton = page.getByRole('button', { name: t('listings:detail.requestVerification') });
  const submitButton = page.getByRole('button', { name: t('verification:submit') });
  await openMyListings(page, t);
  await openButton.click();
  await expect(page.getByText(t('verification:introTitle'))).toBeVisible();
  await captureScreen(page, 'verification');

  await chooseProofDocument(page, t);
  const releaseUpload = await device.delayRoute('POST /uploads');
  await submitButton.click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'verification-sending');

  await releaseUpload();
  await expect(page.getByText(t('verification:pendingTitle'))).toBeVisible();
  await captureScreen(page, 'verification-pending');

  for (const [status, expectedText] of [
    ['rejected', t('verification:rejected')],
    ['approved', t('verification:approvedTitle')],
  ] as const) {
    await backend.runSql(
      "UPDATE verification_requests SET status = $1, document_id = NULL, rejection_reason = 'The name is cut off.'",
      [status],
    );
    await page.getByRole('button', { name: t('common:actions.back'), exact: true }).click();
    await openButton.click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `verification-${status}`);
  }
});

test('my businesses offline', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  await createListing(owner, { name: BUSINESS_NAME, address: BUSINESS_ADDRESS });
  const device = await openDevice({ user: owner });
  await openMyListings(device.page, t);
  await expect(device.page.getByText(BUSINESS_NAME)).toBeVisible();

  await device.setOffline(true);
  await expect(
    device.page.getByText(t('ui:offlineTitle')).filter({ visible: true }).last(),
  ).toBeVisible();
  await captureScreen(device.page, 'my-businesses-offline');
});
