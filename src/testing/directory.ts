import { fireEvent, screen } from '@testing-library/react-native';

import type { ListingSummary } from '@/features/listings';
import { DirectoryScreen } from '@/screens/directory/DirectoryScreen';
import { buildPage, mockApi, renderScreen, type RenderOptions } from '@/testing';
import { buildListingSummary } from '@/testing/builders/listings';

export const POSITION = { lat: 40.6512, lng: -73.9587 };
export const kitchen = buildListingSummary({ id: 1, name: 'Ti Chodyè Kitchen', lat: 40.7 });
export const salon = buildListingSummary({
  id: 2,
  name: 'Bèl Très Studio',
  category: 'salon',
  aliases: 'kwafe coiffeur hair',
});
export const market = buildListingSummary({
  id: 3,
  name: 'Makèt Bon Zepis',
  category: 'shop',
  country: 'HT',
  lat: 18.51,
  lng: -72.29,
});
export const LISTINGS = [kitchen, salon, market];

export function buildResultPage(listings: ListingSummary[], correctedQuery: string | null = null) {
  return { ...buildPage(listings), correctedQuery };
}

export function suspendRequest(): Promise<never> {
  return new Promise(() => undefined);
}

export function listShownNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Save / })
    .map(({ props }) => props.accessibilityLabel.replace('Save ', ''));
}

export async function renderDirectory(options?: RenderOptions) {
  const view = await renderScreen(DirectoryScreen, options);
  await screen.findAllByRole('button', { name: /^Save / });
  return view;
}

export async function typeSearchText(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
}

export function mockDirectoryApi(): void {
  mockApi.get('/favorites', buildPage([]));
  mockApi.get('/listings/pins', { items: LISTINGS, clusters: [] });
  mockApi.get('/listings', ({ query: { ids } }) =>
    buildResultPage(LISTINGS.filter(({ id }) => !ids || ids.split(',').includes(String(id)))),
  );
}
