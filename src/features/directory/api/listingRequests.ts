import type { UseQueryOptions } from '@tanstack/react-query';

import { api, queryClient, type Schemas } from '@/api';
import { listingKeys } from '@/features/listings';
import { listNearbyCells, selectNearby, type DistanceOrigin } from '@/features/near-me';
import type { Bounds, Coordinates } from '@/lib/coordinates';

import { createFilterParameters, type DirectoryFilters } from '../filters';

const NEARBY_PAGE_SIZE = 20;

export interface SearchCriteria extends DistanceOrigin {
  text: string;
  filters: DirectoryFilters;
}

export type ListingPins = Schemas['ListingPins'];
export type ResultPage = Schemas['ListingPage'] & { nearbyCount?: number };

interface PageRequest {
  cursor: string | undefined;
  signal: AbortSignal;
}

function createSearchParameters({
  text,
  filters,
}: SearchCriteria): Record<string, string | undefined> {
  return { ...createFilterParameters(filters), q: text || undefined };
}

/** The pins of the cells around the position, else of `bounds`, else of the whole world. */
export function createPinsQueryOptions(
  criteria: SearchCriteria,
  bounds?: Bounds,
): UseQueryOptions<ListingPins> {
  const area = criteria.position
    ? { cells: listNearbyCells(criteria.position).join() }
    : { bounds: bounds?.join() };
  const query = { ...createSearchParameters(criteria), ...area };
  return {
    queryKey: [...listingKeys.all, 'pins', query],
    queryFn: ({ signal }) => api.get('/listings/pins', { query, signal }),
  };
}

/** The ids are sent in numeric order, because their order by distance would reveal the position. */
export function fetchListingsById(
  ids: readonly number[],
  signal: AbortSignal,
  text = '',
): Promise<ResultPage> {
  const sortedIds = [...ids].sort((first, second) => first - second);
  return api.get('/listings', { query: { ids: sortedIds.join(), q: text || undefined }, signal });
}

/** Sorts the pins on the device and loads one page of their cards. The cursor is an offset. */
async function fetchNearbyPage(
  criteria: SearchCriteria,
  position: Coordinates,
  { cursor, signal }: PageRequest,
): Promise<ResultPage> {
  const { items: pins } = await queryClient.fetchQuery({
    ...createPinsQueryOptions(criteria),
    // Later pages reuse the first page's pins, so that the offsets stay valid.
    staleTime: cursor ? Infinity : 0,
    retry: false,
  });
  const nearbyIds = selectNearby(pins, position).map(({ id }) => id);
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + NEARBY_PAGE_SIZE;
  const pageIds = nearbyIds.slice(startIndex, endIndex);
  const page = pageIds.length > 0 ? await fetchListingsById(pageIds, signal, criteria.text) : null;

  return {
    items: selectNearby(page?.items ?? [], position),
    correctedQuery: page?.correctedQuery ?? null,
    nextCursor: endIndex < nearbyIds.length ? String(endIndex) : null,
    nearbyCount: nearbyIds.length,
  };
}

export function fetchResultPage(
  criteria: SearchCriteria,
  request: PageRequest,
): Promise<ResultPage> {
  if (criteria.position) return fetchNearbyPage(criteria, criteria.position, request);
  const sort = criteria.homeLocalityId === null ? undefined : 'distance';
  return api.get('/listings', {
    query: { ...createSearchParameters(criteria), sort, cursor: request.cursor },
    signal: request.signal,
  });
}
