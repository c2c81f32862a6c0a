import { api, useCursorQuery, type CursorQuery, type ResponseBody } from '@/api';
import { userKeys } from '@/features/users';

export function useFollowList(
  userId: string,
  relation: 'followers' | 'following',
): CursorQuery<ResponseBody<'get', '/users/{id}/followers'>> {
  return useCursorQuery({
    queryKey: [...userKeys.lists, relation, userId],
    fetchPage: ({ cursor, signal }) =>
      api.get(`/users/{id}/${relation}`, { path: { id: userId }, query: { cursor }, signal }),
  });
}
