import { queryOptions } from '@tanstack/react-query';

import { api } from '@/api';
import { listingKeys, type ListingSummary } from '@/features/listings';

const PAGE_SIZE = 100;
// Every heart observes the query, so a short stale time would refetch it during scrolling.
const STALE_TIME_MS = 10 * 60_000;

export interface FavoriteChange {
  listing: ListingSummary;
  isSaved: boolean;
}

export const FAVORITE_MUTATION_KEY = ['favorites'];

async function fetchAllFavorites(signal: AbortSignal): Promise<ListingSummary[]> {
  const favorites: ListingSummary[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/favorites', { query: { cursor, limit: PAGE_SIZE }, signal });
    favorites.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return favorites;
}

/** Whole listings, except that one saved from a card is a summary until the next fetch. */
export const favoritesQueryOptions = queryOptions({
  queryKey: [...listingKeys.all, 'favorites'],
  queryFn: ({ signal }) => fetchAllFavorites(signal),
  staleTime: STALE_TIME_MS,
  gcTime: Infinity,
  meta: { persist: 'pinned' },
});

export async function sendFavoriteChange({ listing, isSaved }: FavoriteChange): Promise<void> {
  const request = { path: { listingId: listing.id } };
  if (isSaved) await api.put('/favorites/{listingId}', request);
  else await api.delete('/favorites/{listingId}', request);
}

export function applyFavoriteChange(
  favorites: ListingSummary[],
  { listing, isSaved }: FavoriteChange,
): ListingSummary[] {
  const otherFavorites = favorites.filter(({ id }) => id !== listing.id);
  return isSaved ? [listing, ...otherFavorites] : otherFavorites;
}
