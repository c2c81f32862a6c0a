import { queryClient } from '@/api';
import type { ServerFrame } from '@/api/socket/types';

import { summarizeMessage } from '../client/history';
import type { Message } from '../types';
import {
  conversationKeys,
  findListedConversation,
  invalidateConversationLists,
  invalidateParticipants,
  updateCachedConversations,
} from './conversationCache';
import { createConversationQuery } from './conversations';

function updateLastMessage(message: Message): void {
  updateCachedConversations(({ id, lastMessage }) =>
    id === message.conversationId && message.sequence >= (lastMessage?.sequence ?? 0)
      ? { lastMessage: summarizeMessage(message), lastMessageAt: message.createdAt }
      : null,
  );
}

async function applyMessage(message: Message): Promise<void> {
  // A response in flight may predate the message and would overwrite it.
  const requests = queryClient
    .getQueryCache()
    .findAll({ queryKey: conversationKeys.lists, fetchStatus: 'fetching' })
    .map((query) => query.promise);
  await Promise.allSettled(requests);

  const mainListKey = conversationKeys.list('all', '');
  const isListed = findListedConversation(({ id }) => id === message.conversationId, mainListKey);
  if (isListed) updateLastMessage(message);
  else invalidateConversationLists();
}

/** Keeps the conversation queries current with the socket's events. */
export function applyFrameToQueries(frame: ServerFrame): void {
  switch (frame.type) {
    case 'ready':
      void queryClient.invalidateQueries({ queryKey: conversationKeys.all });
      break;
    case 'message.new':
    case 'message.updated':
    case 'message.deleted':
      void applyMessage(frame.message);
      break;
    case 'presence':
      updateCachedConversations(({ peerId }) =>
        peerId === frame.userId ? { presence: frame.presence } : null,
      );
      break;
    case 'conversation.changed':
      void queryClient.prefetchQuery(createConversationQuery(frame.conversationId));
      invalidateParticipants(frame.conversationId);
      invalidateConversationLists();
      break;
  }
}
