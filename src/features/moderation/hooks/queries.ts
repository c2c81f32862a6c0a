import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  api,
  useCurrentUser,
  useCursorQuery,
  type CursorPage,
  type CursorQuery,
  type Schemas,
} from '@/api';

import { moderationKeys } from '../api/moderationKeys';
import { refreshQueueCounts } from '../api/queueCache';

type FetchPage<Page> = (options: {
  query: { cursor?: string };
  signal: AbortSignal;
}) => Promise<Page>;

export function useQueueCounts(): UseQueryResult<Schemas['QueueCounts']> {
  const { role } = useCurrentUser();
  return useQuery({
    queryKey: moderationKeys.counts,
    queryFn: ({ signal }) => api.get('/moderation/counts', { signal }),
    enabled: role === 'moderator',
  });
}

/** The number of items that wait for a decision; 0 for a member. */
export function useModerationCount(): number {
  const { data } = useQueueCounts();
  return data ? data.reports + data.listings + data.verificationRequests : 0;
}

/** A moderation list. Other moderators change it too, so it is loaded again on every visit. */
export function useQueueQuery<Page extends CursorPage<unknown>>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Page>,
): CursorQuery<Page> {
  const list = useCursorQuery({
    queryKey,
    fetchPage: ({ cursor, signal }) => {
      // The counts above the list must agree with it.
      if (!cursor) void refreshQueueCounts();
      return fetchPage({ query: { cursor }, signal });
    },
    gcTime: 0,
  });

  // Decisions can empty every loaded page, and an empty list never scrolls to its end.
  const { hasNextPage, isFetching, isError, fetchNextPage } = list.query;
  const needsNextPage = list.items.length === 0 && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return list;
}

export function useListingPreview(listingId: number): UseQueryResult<Schemas['Listing']> {
  return useQuery({
    queryKey: moderationKeys.preview(listingId),
    queryFn: ({ signal }) =>
      api.get('/moderation/listings/{id}', { path: { id: listingId }, signal }),
    // A decision applies to the version on screen, so that version must not change unnoticed.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
}
