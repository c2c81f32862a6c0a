import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api';

import { listingKeys } from '../api/listingKeys';
import type { Listing } from '../types';

export function useListing(listingId: number): UseQueryResult<Listing> {
  return useQuery({
    queryKey: listingKeys.detail(listingId),
    queryFn: ({ signal }) => api.get('/listings/{id}', { path: { id: listingId }, signal }),
    meta: { persist: 'cache' },
  });
}
