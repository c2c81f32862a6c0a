import { api, useCursorQuery, type CursorPage, type CursorQuery } from '@/api';
import { listingKeys, type Listing } from '@/features/listings';

export const OWN_LISTINGS_KEY = [...listingKeys.all, 'own'];

export function useOwnListings(): CursorQuery<CursorPage<Listing>> {
  return useCursorQuery({
    queryKey: OWN_LISTINGS_KEY,
    fetchPage: ({ cursor, signal }) => api.get('/me/listings', { query: { cursor }, signal }),
    // A moderator can change a status at any time.
    staleTime: 0,
    meta: { persist: 'cache' },
  });
}
