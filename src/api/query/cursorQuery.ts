import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { queryClient } from './queryClient';
import { isInfiniteData } from './serializeQueries';

type Cursor = string | undefined;

export interface CursorPage<Item> {
  items: Item[];
  nextCursor?: string | null;
}

interface CursorQueryOptions<Page> extends Omit<
  UseInfiniteQueryOptions<Page, Error, InfiniteData<Page>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'placeholderData'
> {
  fetchPage: (request: { cursor: Cursor; signal: AbortSignal }) => Promise<Page>;
  placeholderData?: <Data>(previousData: Data | undefined) => Data | undefined;
}

export interface CursorQuery<Page extends CursorPage<unknown>> {
  items: Page['items'][number][];
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  loadMore: () => void;
}

/** An infinite query over the API's `{ items, nextCursor }` pages. */
export function useCursorQuery<Page extends CursorPage<unknown>>({
  fetchPage,
  ...options
}: CursorQueryOptions<Page>): CursorQuery<Page> {
  const query = useInfiniteQuery<Page, Error, InfiniteData<Page>, QueryKey, Cursor>({
    ...options,
    // JSON persistence turns the first page's undefined cursor into null.
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { items, query, loadMore };
}

/** Edits each cached page of every paged query whose key starts with `queryKey`. */
export function updateCursorItems<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<CursorPage<Item>>>(
    { queryKey, predicate: (query) => isInfiniteData(query.state.data) },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          items: updateItems(page.items, pageIndex),
        })),
      },
  );
}
