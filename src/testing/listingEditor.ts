import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Listing } from '@/features/listings';
import { ListingEditorScreen } from '@/screens/listing-editor/ListingEditorScreen';
import { buildPage, mockApi, renderScreen } from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { buildLocality } from '@/testing/builders/localities';

export const DELMAS = buildLocality({
  localityId: 7,
  label: 'Delmas, Haiti',
  title: 'Delmas',
  neighborhood: null,
  city: 'Delmas',
  lat: 18.54,
  lng: -72.3,
});

export async function pressControl(name: string, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function getRequestBody(request: jest.Mock) {
  await waitFor(() => expect(request).toHaveBeenCalled());
  return request.mock.lastCall[0].body;
}

/** Renders the editor for a new listing and fills in the required fields. */
export async function renderFilledForm() {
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

export async function renderExistingListing(overrides: Partial<Listing> = {}) {
  const listing = buildListing({ status: 'active', affiliation: 'haitian_owned', ...overrides });
  mockApi.get('/listings/{id}', listing);
  const updateListing = mockApi.patch('/listings/{id}', listing);
  const result = await renderScreen(ListingEditorScreen, { params: { listingId: listing.id } });
  await screen.findByLabelText('Business name');
  return { ...result, updateListing };
}
