import { useMemo } from 'react';

import { useFavorites } from '@/features/favorites';
import type { ListingSummary } from '@/features/listings';

import type { SearchCriteria } from '../api/listingRequests';
import { NO_FILTERS, type DirectoryFilters } from '../filters';
import { removeDuplicateListings } from '../removeDuplicateListings';
import { useResultPages } from './useResultPages';

/** Bounds the time of one search on a slow phone. */
const MAX_SEARCHED_LISTING_COUNT = 500;

const BROWSE_CRITERIA: SearchCriteria = {
  text: '',
  filters: NO_FILTERS,
  position: null,
  homeLocalityId: null,
};

/** The listings that the device holds: the filtered list, the whole list and the favorites. */
export function useCachedListings(filters: DirectoryFilters): ListingSummary[] {
  const { items: filteredListings } = useResultPages(
    { ...BROWSE_CRITERIA, filters },
    { enabled: false },
  );
  const { items: allListings } = useResultPages(BROWSE_CRITERIA, { enabled: false });
  const { data: favorites } = useFavorites().query;

  return useMemo(() => {
    // Alone, the favorites would pass for the directory while its first page loads.
    if (allListings.length === 0) return filteredListings;
    const listings = [...filteredListings, ...allListings, ...(favorites ?? [])];
    return removeDuplicateListings(listings).slice(0, MAX_SEARCHED_LISTING_COUNT);
  }, [filteredListings, allListings, favorites]);
}
