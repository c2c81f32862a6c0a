import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, useCursorQuery, type CursorPage, type CursorQuery, type Schemas } from '@/api';

import { forumKeys } from '../api/forumKeys';

const COMMENT_PAGE_SIZE = 50;

export function useThreads(): CursorQuery<CursorPage<Schemas['ThreadCard']>> {
  return useCursorQuery({
    queryKey: forumKeys.threads,
    fetchPage: ({ cursor, signal }) => api.get('/threads', { query: { cursor }, signal }),
    meta: { persist: 'cache' },
  });
}

export function useThread(id: string): UseQueryResult<Schemas['Thread']> {
  return useQuery({
    queryKey: forumKeys.thread(id),
    queryFn: ({ signal }) => api.get('/threads/{id}', { path: { id }, signal }),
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
  });
}
