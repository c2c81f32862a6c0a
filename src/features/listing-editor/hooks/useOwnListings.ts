import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { api, useCursorQuery, type CursorPage, type CursorQuery } from '@/api';
import { listingKeys, type Listing } from '@/features/listings';

export function useOwnListings(): CursorQuery<CursorPage<Listing>> {
  const listings = useCursorQuery({
    queryKey: listingKeys.own,
    fetchPage: ({ cursor, signal }) => api.get('/me/listings', { query: { cursor }, signal }),
    meta: { persist: 'cache' },
  });

  // A moderator can change a status at any time.
  const { refetch } = listings.query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return listings;
}
