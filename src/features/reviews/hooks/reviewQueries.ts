import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, useCursorQuery, type CursorPage, type CursorQuery, type Schemas } from '@/api';

import { reviewKeys } from '../api/reviewKeys';

export function useReviews(id: number): CursorQuery<CursorPage<Schemas['Review']>> {
  return useCursorQuery({
    queryKey: reviewKeys.list(id),
    fetchPage: ({ cursor, signal }) =>
      api.get('/listings/{id}/reviews', { path: { id }, query: { cursor }, signal }),
    meta: { persist: 'cache' },
  });
}

export function useReviewSummary(id: number): UseQueryResult<Schemas['ReviewSummary']> {
  return useQuery({
    queryKey: reviewKeys.summary(id),
    queryFn: ({ signal }) => api.get('/listings/{id}/review-summary', { path: { id }, signal }),
    meta: { persist: 'cache' },
  });
}

export function useOwnReview(listingId: number): Schemas['Review'] | null {
  return useReviewSummary(listingId).data?.ownReview ?? null;
}

export function useOwnReviews(): CursorQuery<CursorPage<Schemas['OwnReview']>> {
  return useCursorQuery({
    queryKey: reviewKeys.own,
    fetchPage: ({ cursor, signal }) => api.get('/me/reviews', { query: { cursor }, signal }),
    meta: { persist: 'cache' },
  });
}
