import { useUserSearch, type UserSearch } from '@/features/users';

import type { UserSummary } from '../types';
import { useConversations } from './useConversations';

/** The user's chat peers and followed members; with `searchText`, every member of that name. */
export function useContactSearch(searchText: string): UserSearch<UserSummary> {
  const results = useUserSearch(searchText);
  const peers = useConversations('all', searchText).items.flatMap(({ peer, isAvailable }) =>
    peer && isAvailable ? [peer] : [],
  );
  const usersById = new Map([...peers, ...results.items].map((user) => [user.id, user]));
  return { ...results, items: [...usersById.values()] };
}
