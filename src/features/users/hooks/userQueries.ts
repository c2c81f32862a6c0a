import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  api,
  useCurrentUser,
  useCursorQuery,
  type CursorQuery,
  type ResponseBody,
  type Schemas,
} from '@/api';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { userKeys } from '../userKeys';

const SEARCH_DEBOUNCE_MS = 250;

export function useUserProfile(userId: string): UseQueryResult<Schemas['UserProfile']> {
  const isCurrentUser = useCurrentUser().id === userId;
  return useQuery({
    queryKey: userKeys.profile(userId),
    queryFn: ({ signal }) => api.get('/users/{id}', { path: { id: userId }, signal }),
    meta: isCurrentUser ? { persist: 'cache' } : undefined,
  });
}

/** Finds members by name. Empty `text` lists the members whom the user follows. */
export function useUserSearch(text: string): CursorQuery<ResponseBody<'get', '/users'>> {
  const { id } = useCurrentUser();
  const q = useDebouncedValue(normalizeText(text), SEARCH_DEBOUNCE_MS);
  return useCursorQuery({
    queryKey: [...userKeys.lists, 'search', q],
    fetchPage: ({ cursor, signal }) =>
      q
        ? api.get('/users', { query: { q, cursor }, signal })
        : api.get('/users/{id}/following', { path: { id }, query: { cursor }, signal }),
    placeholderData: keepPreviousData,
  });
}
