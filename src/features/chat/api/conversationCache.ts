import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient, updateCursorItems, type CursorPage, type QueryParameters } from '@/api';

import type { Conversation, ConversationDetail } from '../types';

export type ConversationFilter = NonNullable<QueryParameters<'get', '/conversations'>['filter']>;

export const conversationKeys = {
  all: ['conversations'],
  lists: ['conversations', 'list'],
  list: (filter: ConversationFilter, searchText: string) =>
    ['conversations', 'list', filter, searchText] as const,
  details: ['conversations', 'detail'],
  detail: (conversationId: string) => ['conversations', 'detail', conversationId] as const,
  participants: (conversationId: string) =>
    ['conversations', 'participants', conversationId] as const,
} as const;

export function findListedConversation(
  isMatch: (conversation: Conversation) => boolean,
  queryKey: QueryKey = conversationKeys.lists,
): Conversation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<CursorPage<Conversation>>>({ queryKey })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find(isMatch);
}

/** Merges `getChanges` into every cached copy of each conversation for which it returns any. */
export function updateCachedConversations(
  getChanges: (conversation: Conversation) => Partial<Conversation> | null,
): void {
  function applyChanges<Item extends Conversation>(conversation: Item): Item {
    const changes = getChanges(conversation);
    return changes ? { ...conversation, ...changes } : conversation;
  }

  // Writing a query marks it as fresh, which would cancel a refetch that is due.
  const staleQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: conversationKeys.all, predicate: ({ state }) => state.isInvalidated });
  updateCursorItems<Conversation>(conversationKeys.lists, (items) => items.map(applyChanges));
  queryClient.setQueriesData<ConversationDetail>(
    { queryKey: conversationKeys.details },
    (conversation) => conversation && applyChanges(conversation),
  );
  staleQueries.forEach((query) => query.invalidate());
}

export function removeListedConversation(conversationId: string): void {
  updateCursorItems<Conversation>(conversationKeys.lists, (items) =>
    items.filter(({ id }) => id !== conversationId),
  );
  invalidateConversationLists();
}

export function invalidateConversationLists(): void {
  // Invalidation alone would reuse a first request that is in flight and may predate the change.
  const filters = { queryKey: conversationKeys.lists };
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

export function invalidateParticipants(conversationId: string): void {
  void queryClient.invalidateQueries({ queryKey: conversationKeys.participants(conversationId) });
}
