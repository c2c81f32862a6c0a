import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '@/api';
import { listingKeys } from '@/features/listings';

export type VerificationRequest = Schemas['VerificationRequest'];

// Renaming a listing withdraws its requests, so this key is invalidated with the listings.
export function getVerificationKey(listingId: number): QueryKey {
  return [...listingKeys.all, 'verification', listingId];
}

export function useLatestVerificationRequest(
  listingId: number,
): UseQueryResult<VerificationRequest | null> {
  return useQuery({
    queryKey: getVerificationKey(listingId),
    queryFn: async ({ signal }) => {
      const { items } = await api.get('/listings/{id}/verification-requests', {
        path: { id: listingId },
        query: { limit: 1 },
        signal,
      });
      return items[0] ?? null;
    },
    staleTime: 0,
  });
}
