import { api, useCurrentUser, useCursorQuery, type CursorQuery, type ResponseBody } from '@/api';
import { userKeys } from '@/features/users';

export function useActiveNearby(): CursorQuery<ResponseBody<'get', '/users/active-nearby'>> {
  const { homeLocalityId } = useCurrentUser();
  return useCursorQuery({
    queryKey: [...userKeys.activeNearby, homeLocalityId],
    fetchPage: ({ cursor, signal }) =>
      api.get('/users/active-nearby', { query: { cursor }, signal }),
  });
}
