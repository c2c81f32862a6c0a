import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { queryClient, startQueryPersistence } from '@/api';
import { setLanguage } from '@/i18n';
import { failRequest, mockApi, renderScreen, setOnline } from '@/testing';
import { buildListingSummary } from '@/testing/builders/listings';
import {
  buildResultPage,
  kitchen,
  LISTINGS,
  listShownNames,
  market,
  mockDirectoryApi,
  renderDirectory,
  salon,
  suspendRequest,
  typeSearchText,
} from '@/testing/directory';
import { pressButton } from '@/testing/pressButton';
import { selectOption } from '@/testing/selectOption';

import { DirectoryScreen } from './DirectoryScreen';

beforeEach(mockDirectoryApi);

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

    await waitFor(() => expect(listShownNames()).toEqual([salon.name]));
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

    expect(await screen.findByText(/only businesses saved on this phone/)).toBeOnTheScreen();
  });

  test('a search without a match is announced', async () => {
    await renderDirectory();
    mockApi.get('/listings', buildResultPage([]));

    await typeSearchText('plumber');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expect.stringContaining('No businesses match'),
        expect.anything(),
      ),
    );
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

  test('the active country follows a change of language', async () => {
    await renderDirectory();
    await pressButton('Filters');
    await screen.findByRole('button', { name: 'Show 3 businesses' });
    await selectOption('Country', 'Chile (2)');
    await pressButton('Show 3 businesses');

    await act(() => setLanguage('fr'));

    expect(await screen.findByText('Chili')).toBeOnTheScreen();
  });
});
