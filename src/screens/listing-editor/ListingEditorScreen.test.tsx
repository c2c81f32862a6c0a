import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Listing } from '@/features/listings';
import type { Upload } from '@/features/uploads';
import {
  buildPage,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
  renderScreen,
} from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { buildLocality } from '@/testing/builders/localities';
import { buildUpload, mockPickedImages } from '@/testing/builders/uploads';
import { selectOption } from '@/testing/selectOption';

import { ListingEditorScreen } from './ListingEditorScreen';

const DELMAS = buildLocality({
  localityId: 7,
  label: 'Delmas, Haiti',
  title: 'Delmas',
  lat: 18.54,
  lng: -72.3,
});

async function pressControl(name: string, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function addPhotos(photoCount: number) {
  mockPickedImages(photoCount);
  await pressControl('Add photos');
  await pressControl('Choose from your photos');
}

async function getRequestBody(request: jest.Mock) {
  await waitFor(() => expect(request).toHaveBeenCalled());
  return request.mock.lastCall[0].body;
}

/** Renders the editor for a new listing and fills in the required fields. */
async function renderFilledForm() {
  mockApi.get('/geocode', buildPage([DELMAS]));
  const createListing = mockApi.post('/listings', buildListing({ status: 'pending' }));
  const result = await renderScreen(ListingEditorScreen);
  await fillField('Business name', '  Kay Manman ');
  await pressControl('Restaurant', 'radio');
  await pressControl('Haitian-owned', 'radio');
  await fillField('Address', 'Delmas 33, #12');
  await pressControl('Delmas, Haiti');
  return { ...result, createListing };
}

async function renderExistingListing(overrides: Partial<Listing> = {}) {
  const listing = buildListing({ status: 'active', affiliation: 'haitian_owned', ...overrides });
  mockApi.get('/listings/{id}', listing);
  const updateListing = mockApi.patch('/listings/{id}', listing);
  const result = await renderScreen(ListingEditorScreen, { params: { listingId: listing.id } });
  await screen.findByLabelText('Business name');
  return { ...result, updateListing };
}

describe('a new listing', () => {
  test('an empty form shows an error for each required field', async () => {
    await renderScreen(ListingEditorScreen);

    await pressControl('Send for review');

    const alerts = await screen.findAllByRole('alert');
    expect(alerts.map((alert) => alert.props.children)).toEqual([
      'Fill in this field.',
      'Choose a category.',
      'Choose one of the two.',
      'Fill in this field.',
      'Choose your city or neighborhood.',
    ]);
  });

  test('the address is sent as typed, with the suggested locality', async () => {
    const { createListing } = await renderFilledForm();

    await pressControl('Send for review');

    expect(await getRequestBody(createListing)).toMatchObject({
      name: 'Kay Manman',
      category: 'restaurant',
      affiliation: 'haitian_owned',
      address: 'Delmas 33, #12',
      localityId: 7,
      lat: 18.54,
      lng: -72.3,
    });
  });

  test('a timeout shows an error and keeps the form', async () => {
    await renderFilledForm();
    mockApi.post('/listings', failRequest('timeout'));

    await pressControl('Send for review');

    expect(await screen.findByRole('alert')).toHaveTextContent(/too slow/);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Delmas 33, #12');
  });

  test('an unknown village leaves the choice of the nearest town', async () => {
    mockApi.get('/geocode', ({ query }) => buildPage(query.q === 'delma' ? [DELMAS] : []));
    await renderScreen(ListingEditorScreen);
    await fillField('Address', 'Lakou Ti Jan');

    await pressControl('Find the nearest town');
    await fillField('Search for a city or town', 'delma');
    await pressControl('Delmas, Haiti');

    expect(
      await screen.findByRole('button', { name: 'Delmas is chosen. Change' }),
    ).toBeOnTheScreen();
  });

  test('the form is restored after the app is ended', async () => {
    const { unmount } = await renderScreen(ListingEditorScreen);
    await fillField('Business name', 'Kay Manman');

    await unmount();
    await renderScreen(ListingEditorScreen);

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Kay Manman');
  });

  test('a saved listing leaves no draft', async () => {
    const { unmount, getCurrentRoute } = await renderFilledForm();
    await pressControl('Send for review');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('MyListings'));

    await unmount();
    await renderScreen(ListingEditorScreen);

    expect(screen.getByLabelText('Business name')).toHaveDisplayValue('');
  });

  test('leaving an edited form asks first', async () => {
    await renderScreen(ListingEditorScreen);
    await fillField('Business name', 'Kay Manman');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing listing', () => {
  test('only the edited fields are sent', async () => {
    const { updateListing } = await renderExistingListing({ addressHidden: false });

    await pressControl('Hide my street address', 'switch');
    await pressControl('Save');

    expect(await getRequestBody(updateListing)).toEqual({ addressHidden: true });
  });

  test('a new affiliation is not sent before the warning is confirmed', async () => {
    const { updateListing } = await renderExistingListing();

    await pressControl('Haitian-serving', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Save these changes?')).toBeOnTheScreen();
    expect(updateListing).not.toHaveBeenCalled();
  });

  test('a new name warns that the Verified badge is removed', async () => {
    await renderExistingListing({ verified: true });

    await fillField('Business name', 'Lakay Grill');

    expect(screen.getByText(/removes the Verified badge/)).toBeOnTheScreen();
  });

  test('a field error of the server is attached to its field', async () => {
    await renderExistingListing();
    const fieldErrors = [{ field: 'phone', message: 'Check this number.' }];
    mockApi.patch('/listings/{id}', refuseRequest(422, { code: 'validation_failed', fieldErrors }));

    await fillField('Phone', '555');
    await pressControl('Save');

    expect(await screen.findByHintText('Check this number.')).toHaveDisplayValue('555');
  });

  test('deleting leads to My businesses', async () => {
    const { getCurrentRoute } = await renderExistingListing();
    mockApi.delete('/listings/{id}');

    await pressControl('Delete business');
    await screen.findByText(/cannot be undone/);
    await pressControl('Delete business');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('MyListings'));
  });
});

describe('hours', () => {
  const FRIDAY_HOURS = {
    byAppointment: false,
    intervals: [{ day: 5, opens: '18:00', closes: '22:00' }],
  };

  test('one press adds a normal week', async () => {
    const { updateListing } = await renderExistingListing({ hours: null });

    await pressControl('Add opening hours');
    await pressControl('Save');

    const { hours } = await getRequestBody(updateListing);
    expect(hours.intervals).toEqual(
      [1, 2, 3, 4, 5].map((day) => ({ day, opens: '09:00', closes: '17:00' })),
    );
  });

  test('an interval can close after midnight', async () => {
    const { updateListing } = await renderExistingListing({ hours: FRIDAY_HOURS });

    await selectOption('Closes', '2 AM');
    await pressControl('Save');

    const { hours } = await getRequestBody(updateListing);
    expect(hours.intervals).toEqual([{ day: 5, opens: '18:00', closes: '02:00' }]);
  });

  test('24 hours is sent as midnight to midnight', async () => {
    const { updateListing } = await renderExistingListing({ hours: FRIDAY_HOURS });

    await pressControl('Open 24 hours', 'checkbox');
    await pressControl('Save');

    const { hours } = await getRequestBody(updateListing);
    expect(hours.intervals).toEqual([{ day: 5, opens: '00:00', closes: '00:00' }]);
  });
});

describe('photos', () => {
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
});
