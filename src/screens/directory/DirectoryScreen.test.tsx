import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { queryClient, startQueryPersistence } from '@/api';
import { ListingCover, type ListingSummary } from '@/features/listings';
import type { LocationResult } from '@/services/location';
import {
  buildCurrentUser,
  buildPage,
  createDeferred,
  failRequest,
  mockApi,
  renderScreen,
  setOnline,
  type RenderOptions,
} from '@/testing';
import { buildListingSummary } from '@/testing/builders/listings';
import { createFakeLocation } from '@/testing/fakeLocation';
import { createFakeMap } from '@/testing/fakeMap';
import { selectOption } from '@/testing/selectOption';

import { DirectoryScreen } from './DirectoryScreen';

// Each card renders one cover, so the mock's call count is the number of card renders.
jest.mock('@/features/listings/components/ListingCover', () => ({
  ListingCover: jest.fn(() => null),
}));

const [DEVICE_LOCALE] = getLocales();
const POSITION = { lat: 40.6512, lng: -73.9587 };
const kitchen = buildListingSummary({ id: 1, name: 'Ti Chodyè Kitchen', lat: 40.7 });
const salon = buildListingSummary({
  id: 2,
  name: 'Bèl Très Studio',
  category: 'salon',
  aliases: 'kwafe coiffeur hair',
});
const market = buildListingSummary({
  id: 3,
  name: 'Makèt Bon Zepis',
  category: 'shop',
  country: 'HT',
  lat: 18.51,
  lng: -72.29,
});
const LISTINGS = [kitchen, salon, market];

function buildResultPage(listings: ListingSummary[], correctedQuery: string | null = null) {
  return { ...buildPage(listings), correctedQuery };
}

function suspendRequest(): Promise<never> {
  return new Promise(() => undefined);
}

function listShownNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Save / })
    .map(({ props }) => props.accessibilityLabel.replace('Save ', ''));
}

async function renderDirectory(options?: RenderOptions) {
  const view = await renderScreen(DirectoryScreen, options);
  await screen.findAllByRole('button', { name: /^Save / });
  return view;
}

async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

async function typeSearchText(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
}

beforeEach(() => {
  jest.mocked(getLocales).mockReturnValue([DEVICE_LOCALE]);
  mockApi.get('/favorites', buildPage([]));
  mockApi.get('/listings/pins', { items: LISTINGS, clusters: [] });
  mockApi.get('/listings', ({ query: { ids } }) =>
    buildResultPage(LISTINGS.filter(({ id }) => !ids || ids.split(',').includes(String(id)))),
  );
});

describe('list', () => {
  test('a screen reader reaches a card and its Save button separately', async () => {
    await renderDirectory();

    const card = screen.getByRole('button', { name: /^Ti Chodyè Kitchen, Restaurant/ });
    expect(card).not.toContainElement(
      screen.getByRole('button', { name: 'Save Ti Chodyè Kitchen' }),
    );
  });

  test('after a restart, the stored list renders before any request returns', async () => {
    const stopPersistence = await startQueryPersistence();
    const { unmount } = await renderDirectory();
    await waitFor(
      async () => expect(await AsyncStorage.getItem('user:queries:cache')).toContain(kitchen.name),
      { timeout: 5000 },
    );
    await unmount();
    stopPersistence();
    queryClient.clear();
    mockApi.get('/listings', suspendRequest);
    mockApi.get('/favorites', suspendRequest);

    const stopRestoredPersistence = await startQueryPersistence();
    await renderScreen(DirectoryScreen);
    stopRestoredPersistence();

    expect(screen.getByText(kitchen.name)).toBeOnTheScreen();
  });

  test('Retry loads the list after a failed first request', async () => {
    mockApi.get('/listings', buildResultPage(LISTINGS)).mockReturnValueOnce(failRequest('timeout'));
    await renderScreen(DirectoryScreen);

    await pressButton('Retry');

    expect(await screen.findByText(kitchen.name)).toBeOnTheScreen();
  });
});

describe('search', () => {
  test('cached matches show before the server answers', async () => {
    await renderDirectory();
    mockApi.get('/listings', suspendRequest);

    await typeSearchText('Kwafè');

    expect(listShownNames()).toEqual([salon.name]);
  });

  test('the server’s results replace the cached matches', async () => {
    await renderDirectory();
    mockApi.get(
      '/listings',
      buildResultPage([buildListingSummary({ id: 9, name: 'Lovely Bote' })]),
    );

    await typeSearchText('kwafè');

    await waitFor(() => expect(listShownNames()).toEqual(['Lovely Bote']));
  });

  test('a corrected typo is named above the results', async () => {
    await renderDirectory();
    mockApi.get('/listings', buildResultPage([kitchen], 'miami'));

    await typeSearchText('maimi');

    expect(await screen.findByText('Showing results for “miami”.')).toBeOnTheScreen();
  });

  test('offline, a search without a cached match says what was searched', async () => {
    await renderDirectory();
    await setOnline(false);

    await typeSearchText('plumber');

    expect(screen.getByText(/only businesses saved on this phone/)).toBeOnTheScreen();
  });
});

describe('filters', () => {
  beforeEach(() => {
    mockApi.get('/listings/facets', {
      total: 3,
      categories: [],
      countries: [
        { value: 'CL', label: 'Chile', count: 2 },
        { value: 'DO', label: 'Dominican Republic', count: 1 },
      ],
      regions: [],
      cities: [
        { value: 'Santiago', label: 'Santiago', country: 'CL', region: 'Metropolitana', count: 2 },
        { value: 'Santiago', label: 'Santiago', country: 'DO', region: 'Cibao', count: 1 },
      ],
    });
  });

  test('choosing a city also sends its region and country', async () => {
    await renderDirectory();
    const listListings = mockApi.get('/listings', buildResultPage([]));
    await pressButton('Filters');
    await screen.findByRole('button', { name: 'Show 3 businesses' });

    await selectOption('City', 'Santiago (1)');
    await pressButton('Show 3 businesses');

    await screen.findByText(/No businesses match/);
    expect(listListings.mock.lastCall?.[0].query).toEqual({
      country: 'DO',
      region: 'Cibao',
      city: 'Santiago',
    });
  });

  test('offline, a category chip narrows the cached list', async () => {
    const { user } = await renderDirectory();
    await setOnline(false);

    await user.press(screen.getByRole('checkbox', { name: 'Shops' }));

    expect(listShownNames()).toEqual([market.name]);
  });
});

describe('Near me', () => {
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
    const queries = [...listPins.mock.calls, ...listListings.mock.calls].map(
      ([{ query }]) => query,
    );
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
});

describe('map', () => {
  test('a pin’s preview opens its listing', async () => {
    const { getCurrentRoute } = await renderDirectory();
    await pressButton('Map');

    await pressButton('Shop on the map');
    await pressButton(/^Makèt Bon Zepis/);

    expect(getCurrentRoute()).toMatchObject({
      name: 'ListingDetail',
      params: { listingId: market.id },
    });
  });

  test('pins that the server clustered are requested again for the viewport', async () => {
    mockApi.get('/listings/pins', ({ query }) =>
      query.bounds
        ? { items: [market], clusters: [] }
        : { items: [], clusters: [{ ...POSITION, count: 900 }] },
    );
    await renderDirectory();

    await pressButton('Map');

    expect(await screen.findByRole('button', { name: 'Shop on the map' })).toBeOnTheScreen();
  });

  test('the list stays usable when the map fails to load', async () => {
    await renderDirectory({ services: { map: createFakeMap({ failsToLoad: true }) } });
    await pressButton('Map');

    await pressButton('Show the list');

    expect(await screen.findByText(kitchen.name)).toBeOnTheScreen();
  });
});

describe('with 1,000 cards', () => {
  // FlashList's Jest set-up measures each card at 100 points, in a viewport of 900.
  const CARD_HEIGHT = 100;
  const renderCover = jest.mocked(ListingCover);

  beforeEach(async () => {
    const listings = Array.from({ length: 1000 }, (_, id) =>
      buildListingSummary({ id, name: `Kitchen ${id}` }),
    );
    mockApi.get('/listings', ({ query }) =>
      query.q ? suspendRequest() : buildResultPage(listings),
    );
    await renderDirectory();
  });

  test('only the cards near the viewport render', () => {
    expect(renderCover.mock.calls.length).toBeLessThan(25);
  });

  test('keystrokes that keep the visible matches render no card', async () => {
    await typeSearchText('k');
    renderCover.mockClear();

    for (const text of ['ki', 'kit', 'kitc']) await typeSearchText(text);

    expect(renderCover).not.toHaveBeenCalled();
  });

  test('scrolling past 30 cards renders each entering card once', async () => {
    const [list] = screen.container.queryAll(
      ({ type, props }) => type === 'RCTScrollView' && !props.horizontal,
    );
    renderCover.mockClear();

    await userEvent.scrollTo(list!, { y: 30 * CARD_HEIGHT });

    const renderedIds = renderCover.mock.calls.map(([{ listing }]) => listing.id);
    expect(renderedIds).toContain(30);
    expect(renderedIds).toEqual([...new Set(renderedIds)]);
  });
});
