import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, useCurrentUser, type Schemas } from '@/api';

import { userKeys } from '../userKeys';

export function useUserProfile(userId: string): UseQueryResult<Schemas['UserProfile']> {
  const isCurrentUser = useCurrentUser().id === userId;
  return useQuery({
    queryKey: userKeys.profile(userId),
    queryFn: ({ signal }) => api.get('/users/{id}', { path: { id: userId }, signal }),
    meta: isCurrentUser ? { persist: 'cache' } : undefined,
  });
}
