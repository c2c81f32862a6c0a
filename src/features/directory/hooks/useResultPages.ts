import { useCursorQuery, type CursorQuery } from '@/api';
import { listingKeys } from '@/features/listings';

import { fetchResultPage, type ResultPage, type SearchCriteria } from '../api/listingRequests';

/** The server's results for `criteria`. With `enabled: false` it only reads the cache. */
export function useResultPages(
  criteria: SearchCriteria,
  { enabled = true } = {},
): CursorQuery<ResultPage> {
  // The key holds the search text and the position, and neither may be written to storage.
  const isPrivate = criteria.text !== '' || criteria.position !== null;
  return useCursorQuery({
    queryKey: [...listingKeys.lists, criteria],
    fetchPage: (request) => fetchResultPage(criteria, request),
    enabled,
    meta: isPrivate ? undefined : { persist: 'cache' },
  });
}
