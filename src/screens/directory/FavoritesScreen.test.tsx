import { act, screen, waitFor } from '@testing-library/react-native';

import type { Listing } from '@/features/listings';
import { buildPage, createDeferred, failRequest, mockApi, renderScreen } from '@/testing';
import { buildListing } from '@/testing/builders/listings';

import { FavoritesScreen } from './FavoritesScreen';

const kitchen = buildListing();
const UNSAVE_BUTTON = { name: 'Remove Ti Chodyè Kitchen from favorites' };

let savedListings: Listing[];

beforeEach(() => {
  savedListings = [kitchen];
  mockApi.get('/favorites', () => buildPage(savedListings));
  mockApi.put('/favorites/{listingId}', () => void (savedListings = [kitchen]));
  mockApi.delete('/favorites/{listingId}', () => void (savedListings = []));
});

test('every page of favorites is loaded at once', async () => {
  const salon = buildListing({ id: 2, name: 'Bèl Très Studio' });
  mockApi.get('/favorites', ({ query }) =>
    query.cursor ? buildPage([salon]) : buildPage([kitchen], 'next'),
  );

  await renderScreen(FavoritesScreen);

  expect(await screen.findByText('2 businesses, available offline')).toBeOnTheScreen();
});

test('unsaving removes the listing before the server answers', async () => {
  mockApi.delete('/favorites/{listingId}', () => createDeferred<never>().promise);
  const { user } = await renderScreen(FavoritesScreen);

  await user.press(await screen.findByRole('button', UNSAVE_BUTTON));

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test('a failed unsave restores the listing and shows the error', async () => {
  const response = createDeferred<ReturnType<typeof failRequest>>();
  mockApi.delete('/favorites/{listingId}', () => response.promise);
  const { user } = await renderScreen(FavoritesScreen);
  await user.press(await screen.findByRole('button', UNSAVE_BUTTON));
  await screen.findByText('No favorites yet');

  await act(async () => response.resolve(failRequest('network')));

  expect(await screen.findByText(kitchen.name)).toBeOnTheScreen();
  expect(screen.getByText(/We can’t reach Kote Nou/)).toBeOnTheScreen();
});

test('Undo saves the listing again', async () => {
  const { user } = await renderScreen(FavoritesScreen);
  await user.press(await screen.findByRole('button', UNSAVE_BUTTON));
  await waitFor(() => expect(savedListings).toEqual([]));

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText(kitchen.name)).toBeOnTheScreen();
  expect(savedListings).toEqual([kitchen]);
});

test('the empty state leads to the directory', async () => {
  savedListings = [];
  const { user, getCurrentRoute } = await renderScreen(FavoritesScreen);

  await user.press(await screen.findByRole('button', { name: 'Browse the directory' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Directory' } });
});
