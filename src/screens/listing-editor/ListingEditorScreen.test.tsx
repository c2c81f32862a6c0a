import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import { listingKeys } from '@/features/listings';
import { restoreDrafts } from '@/lib/drafts';
import { buildPage, failRequest, mockApi, refuseRequest, renderScreen } from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import {
  DELMAS,
  fillField,
  getRequestBody,
  pressControl,
  renderExistingListing,
  renderFilledForm,
} from '@/testing/listingEditor';
import { selectOption } from '@/testing/selectOption';

import { ListingEditorScreen } from './ListingEditorScreen';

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
    expect(screen.getByText(/We kept your draft/)).toBeOnTheScreen();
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

  test('a stored draft without a photo entry opens whole', async () => {
    const fields = {
      requestId: '00000000-0000-4000-8000-00000000000a',
      name: 'Kay Manman',
      category: 'restaurant',
      affiliation: 'haitian_owned',
      description: 'Fritay.',
      address: 'Delmas 33',
      addressHidden: true,
      localityId: 7,
      lat: 18.54,
      lng: -72.3,
      phone: '3412 3456',
      whatsapp: '',
      bookingUrl: '',
      orderUrl: '',
      inquiryUrl: '',
    };
    const value = {
      ...fields,
      localityLabel: { title: 'Delmas', subtitle: 'Haiti' },
      hours: [],
      byAppointment: true,
    };
    await AsyncStorage.setItem(
      'user:drafts',
      JSON.stringify({ state: { drafts: [{ key: 'listing:new', value }] }, version: 0 }),
    );
    await restoreDrafts();
    const createListing = mockApi.post('/listings', buildListing());
    await renderScreen(ListingEditorScreen);

    await pressControl('Send for review');

    expect(await getRequestBody(createListing)).toEqual({
      ...fields,
      hours: { byAppointment: true, intervals: [] },
      photoIds: [],
    });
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

  test('saving a rejected listing says that a moderator will review it', async () => {
    await renderExistingListing({ status: 'rejected' });
    mockApi.patch('/listings/{id}', buildListing({ status: 'pending' }));

    await pressControl('Send for review again');

    expect(await screen.findByText(/A moderator will review it/)).toBeOnTheScreen();
  });

  test('a deleted listing cannot be edited from the cache', async () => {
    queryClient.setQueryData(listingKeys.detail(1), buildListing(), { updatedAt: 0 });
    mockApi.get('/listings/{id}', refuseRequest(404, { code: 'not_found' }));

    await renderScreen(ListingEditorScreen, { params: { listingId: 1 } });

    expect(await screen.findByText('This business isn’t available')).toBeOnTheScreen();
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

  test('French names the closed days in lowercase', async () => {
    await renderScreen(ListingEditorScreen, { language: 'fr' });

    await pressControl('Ajouter des horaires');

    expect(screen.getByText(/samedi, dimanche/)).toBeOnTheScreen();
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
