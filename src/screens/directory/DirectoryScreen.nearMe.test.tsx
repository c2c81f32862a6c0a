import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings, sendIntent } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { LocationResult } from '@/services/location';
import {
  buildCurrentUser,
  buildPage,
  createDeferred,
  mockApi,
  setOnline,
  type RenderOptions,
} from '@/testing';
import { buildLocality } from '@/testing/builders/localities';
import {
  buildResultPage,
  LISTINGS,
  listShownNames,
  mockDirectoryApi,
  POSITION,
  renderDirectory,
} from '@/testing/directory';
import { createFakeLocation } from '@/testing/fakeLocation';
import { pressButton } from '@/testing/pressButton';

jest.mock('expo-linking', () => ({
  openSettings: jest.fn(async () => undefined),
  sendIntent: jest.fn(async () => undefined),
}));

const [DEVICE_LOCALE] = getLocales();

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([DEVICE_LOCALE]);
  mockDirectoryApi();
});

async function startNearMe(result: LocationResult, options?: RenderOptions) {
  const location = createFakeLocation(result);
  await renderDirectory({ ...options, services: { location } });
  await pressButton('Near me');
  return location;
}

test('the position is read once, by the tap', async () => {
  const location = await startNearMe({ status: 'located', position: POSITION });

  await screen.findByText('2 businesses near you');

  expect(location.readPosition).toHaveBeenCalledTimes(1);
});

test('requests carry whole-degree cells and ids in numeric order, and nothing else', async () => {
  const listPins = mockApi.get('/listings/pins', { items: LISTINGS, clusters: [] });
  const listListings = mockApi.get('/listings', buildResultPage(LISTINGS));

  await startNearMe({ status: 'located', position: POSITION });

  await screen.findByText('2 businesses near you');
  const queries = [...listPins.mock.calls, ...listListings.mock.calls].map(([{ query }]) => query);
  expect(queries).toEqual([{ cells: '40:-75,40:-74' }, {}, { ids: '1,2' }]);
});

test.each([
  ['US', 'No businesses within 16 mi yet'],
  ['HT', 'No businesses within 25 km yet'],
])('in the region %s, a distance reads "%s"', async (regionCode, expectedText) => {
  jest.mocked(getLocales).mockReturnValue([{ ...DEVICE_LOCALE, regionCode }]);

  await startNearMe({ status: 'located', position: { lat: 48.85, lng: 2.35 } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a denied read without a home city offers the city picker', async () => {
  await startNearMe(
    { status: 'denied' },
    { currentUser: buildCurrentUser({ homeLocalityId: null, homeCity: null }) },
  );

  await pressButton('Choose your city');

  expect(await screen.findByLabelText('Search for a city or town')).toBeOnTheScreen();
});

test('offline, the cached listings within 25 km are shown', async () => {
  await renderDirectory({
    services: { location: createFakeLocation({ status: 'located', position: POSITION }) },
  });
  await setOnline(false);

  await pressButton('Near me');

  expect(await screen.findByText('2 businesses near you')).toBeOnTheScreen();
});

test('with nothing within 25 km, Search everywhere restores the list', async () => {
  await startNearMe({ status: 'located', position: { lat: 48.85, lng: 2.35 } });

  await pressButton('Search everywhere');

  expect(listShownNames()).toHaveLength(LISTINGS.length);
});

test('a position that arrives after Near me was turned off is dropped', async () => {
  const read = createDeferred<LocationResult>();
  await renderDirectory({ services: { location: { readPosition: () => read.promise } } });
  await pressButton('Near me');
  await pressButton('Near me');

  await act(async () => read.resolve({ status: 'located', position: POSITION }));

  expect(screen.getByRole('button', { name: 'Near me' })).not.toBeSelected();
});

test.each([
  ['denied', 'Location isn’t allowed'],
  ['disabled', 'Location is turned off'],
  ['unavailable', 'We couldn’t find where you are'],
] as const)(
  'a read that is %s is explained above the home city’s list',
  async (status, expectedTitle) => {
    await startNearMe(
      { status },
      { currentUser: buildCurrentUser({ homeLocalityId: 7, homeCity: 'Brooklyn' }) },
    );

    expect(await screen.findByText('Closest to Brooklyn')).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('with location off, Open settings leads as near to its switch as the platform allows', async () => {
  const [openPage, ...expectedArguments] =
    Platform.OS === 'android'
      ? [sendIntent, 'android.settings.LOCATION_SOURCE_SETTINGS']
      : [openSettings];
  await startNearMe({ status: 'disabled' });

  await pressButton('Open settings');

  expect(openPage).toHaveBeenCalledWith(...expectedArguments);
});

test('the city picker shows a translated city with its local name', async () => {
  mockApi.get(
    '/geocode',
    buildPage([buildLocality({ title: 'Miyami', neighborhood: null, city: 'Miami' })]),
  );
  await startNearMe({ status: 'denied' });
  await pressButton('Choose your city');

  await fireEvent.changeText(await screen.findByLabelText('Search for a city or town'), 'Miami');

  expect(await screen.findByText('Miyami (Miami)')).toBeOnTheScreen();
});
