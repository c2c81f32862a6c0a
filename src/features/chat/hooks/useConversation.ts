import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, isNotFoundError, type ResponseBody } from '@/api';

import { conversationKeys, findListedConversation } from '../api/conversationCache';
import { createConversationQuery } from '../api/conversations';
import type { ConversationDetail, OpenConversation } from '../types';

interface ConversationResult {
  /** Undefined while nothing is known, and once the user is no longer a participant. */
  conversation: OpenConversation | undefined;
  query: UseQueryResult<ConversationDetail>;
}

export function useConversation(conversationId: string): ConversationResult {
  const query = useQuery(createConversationQuery(conversationId));
  const conversation = query.data ?? findListedConversation(({ id }) => id === conversationId);
  return { conversation: isNotFoundError(query.error) ? undefined : conversation, query };
}

export function useParticipants(
  id: string,
  { enabled = true } = {},
): UseQueryResult<ResponseBody<'get', '/conversations/{id}/participants'>> {
  return useQuery({
    queryKey: conversationKeys.participants(id),
    queryFn: ({ signal }) => api.get('/conversations/{id}/participants', { path: { id }, signal }),
    enabled,
    meta: { persist: 'cache' },
  });
}
