import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { registerUserDataReset } from '@/lib/userData';
import { userStorage } from '@/lib/userStorage';

import { isNotFoundError } from '../errors';
import { queryClient } from './queryClient';
import { serializeQueries } from './serializeQueries';

/** Increment when the shape of persisted data changes; older entries are then discarded. */
const STORAGE_FORMAT_VERSION = '1';

// Android allows about 2 MB an entry and 6 MB in all.
const TIERS = [
  { name: 'cache', limits: { maxLength: 1_000_000, maxPageCount: 3 } },
  { name: 'pinned', limits: { maxLength: Infinity, maxPageCount: Infinity } },
] as const;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** "cache" is bounded, oldest out first. "pinned" has its own entry and is never evicted. */
      persist?: (typeof TIERS)[number]['name'];
    };
  }
}

const persistedTiers = TIERS.map(({ name, limits }) => ({
  name,
  persister: createAsyncStoragePersister({
    storage: userStorage,
    key: `queries:${name}`,
    serialize: (client) => serializeQueries(client, limits),
  }),
}));

// Also cancels a throttled write that still holds the previous user's data.
registerUserDataReset(() => {
  persistedTiers.forEach(({ persister }) => void persister.removeClient());
});

/** Restores the stored queries and saves them on change. Resolves to the unsubscribe function. */
export async function startQueryPersistence(): Promise<() => void> {
  const subscriptions = persistedTiers.map(({ name, persister }) =>
    persistQueryClient({
      queryClient,
      persister,
      buster: STORAGE_FORMAT_VERSION,
      maxAge: Infinity,
      hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        // The default predicate drops a query whose refetch failed, though it still has data.
        shouldDehydrateQuery: ({ meta, state }) =>
          meta?.persist === name && state.data !== undefined && !isNotFoundError(state.error),
      },
    }),
  );
  // The library discards an unreadable entry, and the app starts with an empty cache.
  await Promise.allSettled(subscriptions.map(([, restoration]) => restoration));
  return () => subscriptions.forEach(([unsubscribe]) => unsubscribe());
}
