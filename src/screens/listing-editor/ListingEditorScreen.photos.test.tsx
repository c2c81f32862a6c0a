import { screen, waitFor } from '@testing-library/react-native';

import type { Listing } from '@/features/listings';
import type { Upload } from '@/features/uploads';
import { createDeferred, failRequest, mockApi, refuseRequest, renderScreen } from '@/testing';
import { buildUpload, mockPickedImages } from '@/testing/builders/uploads';
import {
  getRequestBody,
  pressControl,
  renderExistingListing,
  renderFilledForm,
} from '@/testing/listingEditor';

import { ListingEditorScreen } from './ListingEditorScreen';

async function addPhotos(photoCount: number) {
  mockPickedImages(photoCount);
  await pressControl('Add photos');
  await pressControl('Choose from your photos');
}

function buildPhotos(photoCount: number): Listing['photos'] {
  return Array.from({ length: photoCount }, (_, index) => ({
    id: `photo-${index + 1}`,
    url: `/files/photo-${index + 1}/full`,
    thumbnailUrl: `/files/photo-${index + 1}/thumbnail`,
  }));
}

test('the chosen cover is sent first', async () => {
  const { updateListing } = await renderExistingListing({ photos: buildPhotos(3) });

  await pressControl('Photo 3');
  await pressControl('Make it the cover');
  await pressControl('Save');

  expect(await getRequestBody(updateListing)).toEqual({
    photoIds: ['photo-3', 'photo-1', 'photo-2'],
  });
});

test('a ninth photo cannot be added', async () => {
  await renderExistingListing({ photos: buildPhotos(8) });

  expect(screen.queryByRole('button', { name: /Add photos/ })).toBeNull();
});

test('saving is unavailable while a photo is being sent', async () => {
  await renderExistingListing({ photos: [] });
  mockApi.post('/uploads', () => createDeferred<Upload>().promise);

  await addPhotos(1);

  expect(await screen.findByRole('progressbar', { name: 'Sending Photo 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sending photos…' })).toBeDisabled();
});

test('a failed photo is never dropped silently', async () => {
  const { updateListing } = await renderExistingListing({ photos: [] });
  mockApi.post('/uploads', failRequest('network'));
  await addPhotos(1);
  await screen.findByRole('button', { name: 'Photo 1 was not sent. Retry' });

  await pressControl('Save');

  expect(await screen.findByText(/Retry it or remove it/)).toBeOnTheScreen();
  expect(updateListing).not.toHaveBeenCalled();
});

test('removing a failed photo removes its error', async () => {
  await renderExistingListing({ photos: [] });
  mockApi.post('/uploads', failRequest('network'));
  await addPhotos(1);
  await screen.findByRole('button', { name: 'Photo 1 was not sent. Retry' });
  await pressControl('Save');
  await screen.findByText(/Retry it or remove it/);

  await pressControl('Remove Photo 1');

  expect(screen.queryByText(/Retry it or remove it/)).toBeNull();
});

test('a failed photo can be retried', async () => {
  const { updateListing } = await renderExistingListing({ photos: [] });
  mockApi
    .post('/uploads', buildUpload({ id: 'retried' }))
    .mockReturnValueOnce(failRequest('network'));
  await addPhotos(1);

  await pressControl('Photo 1 was not sent. Retry');
  await pressControl('Save');

  expect(await getRequestBody(updateListing)).toEqual({ photoIds: ['retried'] });
});

test('photos are sent one at a time', async () => {
  await renderExistingListing();
  const uploadPhoto = mockApi.post('/uploads', () => createDeferred<Upload>().promise);

  await addPhotos(3);

  await screen.findByRole('progressbar', { name: 'Sending Photo 3' });
  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});

describe('the draft', () => {
  const DAY_MS = 24 * 60 * 60_000;

  /** Fills in a new listing and uploads one photo. */
  async function renderFormWithPhoto() {
    const view = await renderFilledForm();
    mockApi.post('/uploads', buildUpload({ id: 'sent' }));
    await addPhotos(1);
    await screen.findByRole('button', { name: 'Photo 1' });
    await screen.findByRole('button', { name: 'Send for review' });

    async function restartEditor() {
      await view.unmount();
      await renderScreen(ListingEditorScreen);
    }
    return { ...view, restartEditor };
  }

  test('keeps a sent photo after the app is ended', async () => {
    const { createListing, restartEditor } = await renderFormWithPhoto();

    await restartEditor();
    await pressControl('Send for review');

    expect((await getRequestBody(createListing)).photoIds).toEqual(['sent']);
  });

  test('keeps the order of an existing listing’s photos', async () => {
    const { unmount } = await renderExistingListing({ photos: buildPhotos(2) });
    await pressControl('Photo 2');
    await pressControl('Make it the cover');

    await unmount();
    const { updateListing } = await renderExistingListing({ photos: buildPhotos(2) });
    await pressControl('Save');

    expect(await getRequestBody(updateListing)).toEqual({ photoIds: ['photo-2', 'photo-1'] });
  });

  test('reports a photo that was still being sent as missing', async () => {
    const { restartEditor } = await renderFormWithPhoto();
    await pressControl('Remove Photo 1');
    mockApi.post('/uploads', () => createDeferred<Upload>().promise);
    await addPhotos(2);
    await screen.findByRole('progressbar', { name: 'Sending Photo 2' });

    await restartEditor();

    expect(screen.getByText(/2 photos are missing/)).toBeOnTheScreen();
  });

  test('reports a photo that was sent a day ago as missing', async () => {
    const uploadTimeMs = Date.now() - DAY_MS;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(uploadTimeMs);
    const { restartEditor } = await renderFormWithPhoto().finally(() => clock.mockRestore());

    await restartEditor();

    expect(screen.getByText(/One photo is missing/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  });

  test('can be sent without a photo that the server reports as expired', async () => {
    const { createListing } = await renderFormWithPhoto();
    createListing.mockReturnValueOnce(refuseRequest(422, { code: 'upload_not_found' }));
    await pressControl('Send for review');
    await screen.findByText(/One photo is missing/);

    await pressControl('Send for review');

    await waitFor(() => expect(createListing).toHaveBeenCalledTimes(2));
    expect((await getRequestBody(createListing)).photoIds).toEqual([]);
  });

  test('loses its photos when it is discarded', async () => {
    const { restartEditor } = await renderFormWithPhoto();
    await pressControl('Back');
    await pressControl('Discard');

    await restartEditor();

    expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull();
  });
});
