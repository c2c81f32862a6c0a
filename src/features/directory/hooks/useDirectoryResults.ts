import { useMemo } from 'react';

import { useIsOnline, type CursorQuery } from '@/api';
import { selectNearby } from '@/features/near-me';

import type { ResultPage, SearchCriteria } from '../api/listingRequests';
import { matchesFilters } from '../filters';
import { removeDuplicateListings } from '../removeDuplicateListings';
import { createSearchIndex, type SearchResult } from '../searchIndex';
import { useCachedListings } from './useCachedListings';
import { useResultPages } from './useResultPages';
import { useSearchCriteria } from './useSearchCriteria';

export interface DirectoryResults extends SearchResult {
  criteria: SearchCriteria;
  query: CursorQuery<ResultPage>['query'];
  /** False while the listings come from a search of the device's cache. */
  isFromServer: boolean;
  isAwaitingServer: boolean;
  hasCachedListings: boolean;
}

/** The server's results for the current criteria, and until they arrive, those of the cache. */
export function useDirectoryResults(): DirectoryResults {
  const { typed: criteria, settled } = useSearchCriteria();
  const { items, query } = useResultPages(settled);
  const cachedListings = useCachedListings(criteria.filters);
  const isOnline = useIsOnline();

  const isSettled = settled.text === criteria.text;
  const isFromServer = isSettled && query.data !== undefined;
  const isAwaitingServer = !isFromServer && isOnline && !(isSettled && query.isError);
  const correctedQuery = query.data?.pages[0]?.correctedQuery ?? null;
  const hasText = criteria.text !== '';
  const searchIndex = useMemo(
    () => (hasText ? createSearchIndex(cachedListings) : null),
    [hasText, cachedListings],
  );

  const result = useMemo((): SearchResult => {
    // A rating that changes between two page requests can put a listing on both pages.
    if (isFromServer) return { listings: removeDuplicateListings(items), correctedQuery };

    // A word that the cache lacks is a typo only if the server cannot be asked about it.
    const search = isAwaitingServer
      ? searchIndex?.searchListings
      : searchIndex?.searchWithCorrection;
    const textMatches = search?.(criteria.text) ?? {
      listings: cachedListings,
      correctedQuery: null,
    };
    const listings = textMatches.listings.filter((listing) =>
      matchesFilters(listing, criteria.filters),
    );
    return {
      ...textMatches,
      listings: criteria.position ? selectNearby(listings, criteria.position) : listings,
    };
  }, [
    isFromServer,
    items,
    correctedQuery,
    isAwaitingServer,
    searchIndex,
    criteria,
    cachedListings,
  ]);

  return {
    ...result,
    criteria,
    query,
    isFromServer,
    isAwaitingServer,
    hasCachedListings: cachedListings.length > 0,
  };
}
