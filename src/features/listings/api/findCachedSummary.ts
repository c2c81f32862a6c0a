import type { InfiniteData } from '@tanstack/react-query';

import { queryClient, type CursorPage } from '@/api';

import type { ListingSummary } from '../types';
import { listingKeys } from './listingKeys';

export function findCachedSummary(listingId: number): ListingSummary | undefined {
  return queryClient
    .getQueriesData<InfiniteData<CursorPage<ListingSummary>>>({ queryKey: listingKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find(({ id }) => id === listingId);
}
