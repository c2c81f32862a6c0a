import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '@/api';
import { listingKeys } from '@/features/listings';
import { useLanguage } from '@/i18n';

import { countFilters, createFilterParameters, type DirectoryFilters } from '../filters';

export type FacetsQuery = UseQueryResult<Schemas['ListingFacets']>;

export function useFacets(filters: DirectoryFilters): FacetsQuery {
  const language = useLanguage();
  const query = createFilterParameters(filters);
  return useQuery({
    queryKey: [...listingKeys.all, 'facets', language, query],
    queryFn: ({ signal }) => api.get('/listings/facets', { query, signal }),
    placeholderData: keepPreviousData,
    meta: countFilters(filters) === 0 ? { persist: 'cache' } : undefined,
  });
}
