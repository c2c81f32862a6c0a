import type { QueryMeta } from '@tanstack/react-query';

import { clearUserData } from '@/lib/userData';

import { ApiError, queryClient, startQueryPersistence } from '../index';

const WRITE_THROTTLE_MS = 1_000;
const DAY_MS = 24 * 60 * 60_000;

let stopPersistence: () => void;

async function loadQuery(
  name: string,
  data: unknown,
  persist?: QueryMeta['persist'],
): Promise<void> {
  await queryClient.prefetchQuery({ queryKey: [name], queryFn: () => data, meta: { persist } });
  await jest.advanceTimersByTimeAsync(1);
}

async function restartApp(downtimeMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(3 * WRITE_THROTTLE_MS);
  stopPersistence();
  queryClient.clear();
  await jest.advanceTimersByTimeAsync(downtimeMs);
  stopPersistence = await startQueryPersistence();
}

function listCachedNames(): unknown[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0])
    .sort();
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  stopPersistence = await startQueryPersistence();
});

afterEach(() => stopPersistence());

test('only queries that opt in are restored', async () => {
  await loadQuery('listings', ['Ti Chodyè'], 'cache');
  await loadQuery('pins', [{ lat: 40.6 }]);

  await restartApp();

  expect(listCachedNames()).toEqual(['listings']);
});

test('queries are restored after six weeks', async () => {
  await loadQuery('favorites', ['Ti Chodyè'], 'pinned');

  await restartApp(42 * DAY_MS);

  expect(queryClient.getQueryData(['favorites'])).toEqual(['Ti Chodyè']);
});

test('over budget, the oldest cached query is evicted and a pinned one is not', async () => {
  const largeText = 'a'.repeat(600_000);
  await loadQuery('favorites', largeText, 'pinned');
  await loadQuery('older', largeText, 'cache');
  await loadQuery('newer', largeText, 'cache');

  await restartApp();

  expect(listCachedNames()).toEqual(['favorites', 'newer']);
});

test('a cached paged query keeps its first three pages', async () => {
  await loadQuery('listings', { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] }, 'cache');

  await restartApp();

  expect(queryClient.getQueryData(['listings'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [null, 'b', 'c'],
  });
});

test.each([
  ['keeps', 'a network error', new ApiError('network'), ['listing']],
  ['drops', 'a 404', new ApiError('refused', 404), []],
])(
  'storage %s a query whose refetch failed with %s',
  async (_verb, _cause, error, expectedNames) => {
    await loadQuery('listing', 'Ti Chodyè', 'cache');
    await queryClient.prefetchQuery({
      queryKey: ['listing'],
      queryFn: () => Promise.reject(error),
      staleTime: 0,
      meta: { persist: 'cache' },
    });

    await restartApp();

    expect(listCachedNames()).toEqual(expectedNames);
  },
);

test('a throttled write does not bring cleared user data back', async () => {
  await loadQuery('favorites', ['Ti Chodyè'], 'pinned');
  stopPersistence();

  await clearUserData();
  await restartApp();

  expect(listCachedNames()).toEqual([]);
});
