import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { mockApi } from '@/testing';
import {
  kitchen,
  market,
  mockDirectoryApi,
  POSITION,
  renderDirectory,
  typeSearchText,
} from '@/testing/directory';
import { createFakeMap } from '@/testing/fakeMap';
import { pressButton } from '@/testing/pressButton';

beforeEach(mockDirectoryApi);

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

test('a map without a match offers to clear the search', async () => {
  mockApi.get('/listings/pins', ({ query }) => ({ items: query.q ? [] : [market], clusters: [] }));
  await renderDirectory();
  await typeSearchText('xylophone');
  await pressButton('Map');

  await pressButton('Clear filters');

  expect(await screen.findByRole('button', { name: 'Shop on the map' })).toBeOnTheScreen();
});

describe('Android’s back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  async function pressBackButton() {
    await act(() => addListener.mock.lastCall![1]());
  }

  test('closes the preview and keeps the map', async () => {
    await renderDirectory();
    await pressButton('Map');
    await pressButton('Shop on the map');
    await screen.findByText(market.name);

    await pressBackButton();

    expect(screen.queryByText(market.name)).toBeNull();
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('returns from the map to the list', async () => {
    await renderDirectory();
    await pressButton('Map');
    await screen.findByRole('button', { name: 'Zoom in' });

    await pressBackButton();

    expect(await screen.findByText(kitchen.name)).toBeOnTheScreen();
  });
});
