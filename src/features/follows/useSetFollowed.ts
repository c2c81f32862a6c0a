import { useMutation } from '@tanstack/react-query';

import {
  api,
  getErrorMessage,
  queryClient,
  updateCursorItems,
  useCurrentUser,
  type Schemas,
} from '@/api';
import { showToast } from '@/components/ui';
import { userKeys } from '@/features/users';

function writeFollowState(userId: string, isFollowed: boolean): void {
  updateCursorItems<Schemas['UserCard']>(userKeys.lists, (users) =>
    users.map((user) => (user.id === userId ? { ...user, isFollowed } : user)),
  );
  queryClient.setQueryData<Schemas['UserProfile']>(userKeys.profile(userId), (profile) => {
    if (!profile || profile.isFollowed === isFollowed) return profile;
    return { ...profile, isFollowed, followerCount: profile.followerCount + (isFollowed ? 1 : -1) };
  });
}

/** Follows or unfollows optimistically, and rolls back on failure. */
export function useSetFollowed(userId: string): (isFollowed: boolean) => void {
  const currentUserId = useCurrentUser().id;
  // userId travels in the variables, because a list can recycle the row during the request.
  const { mutate } = useMutation({
    scope: { id: 'follows' },
    mutationFn: ({ isFollowed, ...path }: { userId: string; isFollowed: boolean }) =>
      isFollowed
        ? api.put('/follows/{userId}', { path })
        : api.delete('/follows/{userId}', { path }),
    onMutate: (change) => writeFollowState(change.userId, change.isFollowed),
    onError: (error, change) => {
      writeFollowState(change.userId, !change.isFollowed);
      showToast({ tone: 'error', message: getErrorMessage(error) });
    },
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: userKeys.profile(currentUserId) });
      // An open list keeps its rows, so that a mistaken unfollow can be undone.
      void queryClient.invalidateQueries({ queryKey: userKeys.lists, refetchType: 'none' });
    },
  });
  return (isFollowed) => mutate({ userId, isFollowed });
}
