import type { QueryKey } from '@tanstack/react-query';

export const userKeys = {
  lists: ['users', 'list'],
  activeNearby: ['users', 'list', 'activeNearby'],
  profile: (userId: string): QueryKey => ['users', 'profile', userId],
};
