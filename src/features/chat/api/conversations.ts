import type { FetchQueryOptions } from '@tanstack/react-query';

import {
  api,
  getCurrentUser,
  isNotFoundError,
  queryClient,
  type QueryParameters,
  type RequestBody,
  type ResponseBody,
} from '@/api';

import { getChatClient } from '../store/chatClientStore';
import { deleteComposerDrafts } from '../store/composerDrafts';
import type { ConversationDetail } from '../types';
import {
  conversationKeys,
  invalidateConversationLists,
  invalidateParticipants,
  removeListedConversation,
} from './conversationCache';

function deleteLocalConversation(conversationId: string): void {
  getChatClient()?.deleteConversation(conversationId);
  deleteComposerDrafts(conversationId);
  queryClient.removeQueries({ queryKey: conversationKeys.participants(conversationId) });
  removeListedConversation(conversationId);
}

function storeConversation(conversation: ConversationDetail): ConversationDetail {
  getChatClient()?.applyConversation(conversation);
  queryClient.setQueryData(conversationKeys.detail(conversation.id), conversation);
  invalidateConversationLists();
  return conversation;
}

async function fetchConversation(id: string): Promise<ConversationDetail> {
  try {
    const conversation = await api.get('/conversations/{id}', { path: { id } });
    getChatClient()?.applyConversation(conversation);
    return conversation;
  } catch (error) {
    if (isNotFoundError(error)) deleteLocalConversation(id);
    throw error;
  }
}

export function createConversationQuery(id: string): FetchQueryOptions<ConversationDetail> {
  return {
    queryKey: conversationKeys.detail(id),
    queryFn: () => fetchConversation(id),
    staleTime: 0,
    meta: { persist: 'cache' },
  };
}

export async function fetchConversations(
  query: QueryParameters<'get', '/conversations'>,
  signal: AbortSignal,
): Promise<ResponseBody<'get', '/conversations'>> {
  const page = await api.get('/conversations', { query, signal });
  const client = getChatClient();
  page.items.forEach((conversation) => client?.applyConversation(conversation));

  const isMostRecentPage = query.filter === 'all' && !query.q && !query.cursor;
  if (isMostRecentPage) void client?.prefetchHistories(page.items);
  return page;
}

export function startDirectChat(
  body: RequestBody<'post', '/conversations/direct'>,
): Promise<ConversationDetail> {
  return api.post('/conversations/direct', { body }).then(storeConversation);
}

export function createGroup(
  body: RequestBody<'post', '/conversations/group'>,
): Promise<ConversationDetail> {
  return api.post('/conversations/group', { body }).then(storeConversation);
}

export function updateConversation(
  id: string,
  body: RequestBody<'patch', '/conversations/{id}'>,
): Promise<ConversationDetail> {
  return api.patch('/conversations/{id}', { path: { id }, body }).then(storeConversation);
}

export async function inviteParticipants(id: string, userIds: string[]): Promise<void> {
  const options = { path: { id }, body: { userIds } };
  storeConversation(await api.post('/conversations/{id}/participants', options));
  invalidateParticipants(id);
}

/** With the current user's id, this leaves the group. */
export async function removeParticipant(id: string, userId: string): Promise<void> {
  await api.delete('/conversations/{id}/participants/{userId}', { path: { id, userId } });
  if (userId === getCurrentUser()?.id) deleteLocalConversation(id);
  else invalidateParticipants(id);
}
