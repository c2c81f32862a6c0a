import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import {
  api,
  queryClient,
  useCursorQuery,
  type CursorPage,
  type CursorQuery,
  type Schemas,
} from '@/api';

import { forumKeys } from '../api/forumKeys';

const COMMENT_PAGE_SIZE = 50;
const MAX_EXCERPT_LENGTH = 200;

type ThreadPages = InfiniteData<CursorPage<Schemas['ThreadCard']>>;

/** The forum list's copy of a thread, with the excerpt as its body. */
function findListedThread(threadId: string): Schemas['Thread'] | undefined {
  const pages = queryClient.getQueryData<ThreadPages>(forumKeys.threads)?.pages ?? [];
  const card = pages.flatMap(({ items }) => items).find(({ id }) => id === threadId);
  if (!card) return undefined;
  const isComplete = [...card.excerpt].length < MAX_EXCERPT_LENGTH;
  return { ...card, body: isComplete ? card.excerpt : `${card.excerpt}…` };
}

export function useThreads(): CursorQuery<CursorPage<Schemas['ThreadCard']>> {
  return useCursorQuery({
    queryKey: forumKeys.threads,
    fetchPage: ({ cursor, signal }) => api.get('/threads', { query: { cursor }, signal }),
    meta: { persist: 'cache' },
  });
}

export function useThread(id: string): UseQueryResult<Schemas['Thread']> {
  return useQuery<Schemas['Thread']>({
    queryKey: forumKeys.thread(id),
    queryFn: ({ signal }) => api.get('/threads/{id}', { path: { id }, signal }),
    placeholderData: () => findListedThread(id),
    meta: { persist: 'cache' },
  });
}

export function useComments(id: string): CursorQuery<CursorPage<Schemas['Comment']>> {
  return useCursorQuery({
    queryKey: forumKeys.comments(id),
    fetchPage: ({ cursor, signal }) =>
      api.get('/threads/{id}/comments', {
        path: { id },
        query: { cursor, limit: COMMENT_PAGE_SIZE },
        signal,
      }),
    meta: { persist: 'cache' },
  });
}
