import { useMemo } from 'react';

import { useCursorQuery, type CursorQuery, type ResponseBody } from '@/api';
import { matchesName } from '@/features/users';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { conversationKeys, type ConversationFilter } from '../api/conversationCache';
import { fetchConversations } from '../api/conversations';
import { formatConversationTitle } from '../lib/conversationText';
import { useChatState } from '../store/chatClientStore';

const SEARCH_DELAY_MS = 300;

type ConversationQuery = CursorQuery<ResponseBody<'get', '/conversations'>>;

export type VisibleFilter = Exclude<ConversationFilter, 'hidden'>;

export function useConversationQuery(
  filter: ConversationFilter,
  { searchText = '', enabled = true } = {},
): ConversationQuery {
  return useCursorQuery({
    queryKey: conversationKeys.list(filter, searchText),
    fetchPage: ({ cursor, signal }) =>
      fetchConversations({ filter, q: searchText, cursor }, signal),
    enabled,
    meta: filter === 'all' && searchText === '' ? { persist: 'cache' } : undefined,
  });
}

/**
 * The conversations that match, newest first. The loaded ones are filtered on the device, so that
 * results are immediate and work offline; the server is asked only when more pages exist.
 */
export function useConversations(filter: VisibleFilter, searchText: string): ConversationQuery {
  const serverSearchText = useDebouncedValue(normalizeText(searchText), SEARCH_DELAY_MS);
  const recent = useConversationQuery('all');
  const needsServer = recent.query.hasNextPage && (filter !== 'all' || serverSearchText !== '');
  const matching = useConversationQuery(filter, {
    searchText: serverSearchText,
    enabled: needsServer,
  });
  const unreadStates = useChatState((state) => state.unreadStates);

  const items = useMemo(() => {
    const conversationsById = new Map(
      [...matching.items, ...recent.items].map((conversation) => [conversation.id, conversation]),
    );
    return [...conversationsById.values()]
      .filter(({ type }) => filter !== 'groups' || type === 'group')
      .filter(({ id }) => filter !== 'unread' || unreadStates[id]?.count)
      .filter(
        (conversation) =>
          searchText === '' || matchesName(formatConversationTitle(conversation), searchText),
      )
      .sort((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt));
  }, [recent.items, matching.items, filter, searchText, unreadStates]);

  return { ...(needsServer ? matching : recent), items };
}
