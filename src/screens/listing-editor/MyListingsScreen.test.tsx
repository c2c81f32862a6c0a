import { screen } from '@testing-library/react-native';

import { queryClient } from '@/api';
import { listingKeys } from '@/features/listings';
import { buildPage, failRequest, mockApi, renderScreen } from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { selectMenuItem } from '@/testing/selectMenuItem';

import { MyListingsScreen } from './MyListingsScreen';

test.each([
  ['pending', 'In review'],
  ['active', 'Live'],
  ['rejected', 'Not approved'],
  ['hidden', 'Hidden'],
] as const)('a listing with the status %s is labelled "%s"', async (status, expectedLabel) => {
  mockApi.get('/me/listings', buildPage([buildListing({ status })]));

  await renderScreen(MyListingsScreen);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('a rejected listing shows the reason', async () => {
  const listing = buildListing({ status: 'rejected', rejectionReason: 'Add the street number.' });
  mockApi.get('/me/listings', buildPage([listing]));

  await renderScreen(MyListingsScreen);

  expect(await screen.findByText('Add the street number.')).toBeOnTheScreen();
});

test('the empty state leads to the editor', async () => {
  mockApi.get('/me/listings', buildPage([]));
  const { user, getCurrentRoute } = await renderScreen(MyListingsScreen);

  await user.press(await screen.findByRole('button', { name: 'Add your business' }));

  expect(getCurrentRoute()?.name).toBe('ListingEditor');
});

test('Retry loads the list after an error', async () => {
  mockApi
    .get('/me/listings', buildPage([buildListing({ name: 'Kay Manman' })]))
    .mockReturnValueOnce(failRequest('server'));
  const { user } = await renderScreen(MyListingsScreen);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Kay Manman')).toBeOnTheScreen();
});

test('a cached list says so when its refresh fails', async () => {
  queryClient.setQueryData(listingKeys.own, {
    pages: [buildPage([buildListing()])],
    pageParams: [null],
  });
  mockApi.get('/me/listings', failRequest('network'));

  await renderScreen(MyListingsScreen);

  expect(await screen.findByText(/Showing what was saved/)).toBeOnTheScreen();
});

test('a deleted listing leaves the list even when the refresh fails', async () => {
  mockApi
    .get('/me/listings', failRequest('network'))
    .mockReturnValueOnce(buildPage([buildListing({ name: 'Kay Manman' })]));
  mockApi.delete('/listings/{id}');
  const { user } = await renderScreen(MyListingsScreen);

  await selectMenuItem('More options for Kay Manman', 'Delete');
  await user.press(screen.getByRole('button', { name: 'Delete business' }));

  expect(await screen.findByText('Put your business on the map')).toBeOnTheScreen();
});
