import { waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { ChatRuntime } from '@/features/chat';
import { getChatClient } from '@/features/chat/store/chatClientStore';
import type { ConversationDetail } from '@/features/chat/types';

import { buildDirectChat, CONVERSATION_ID, OWN_USER } from '../builders/chat';
import { buildPage } from '../builders/common';
import { mockApi, refuseRequest } from '../mockApi';
import { renderScreen, type RenderOptions } from '../render';
import { FakeChatServer } from './FakeChatServer';
import { FakeWebSocket } from './FakeWebSocket';

export const CHAT_ROUTE = { name: 'Chat', params: { conversationId: CONVERSATION_ID } };

/** Serves `conversations` over the mocked API, and their messages over the fake socket too. */
export function mockChatServer(conversations: ConversationDetail[] = [buildDirectChat()]) {
  const server = new FakeChatServer();
  FakeWebSocket.acceptConnection = (handlers) => server.acceptConnection(OWN_USER, handlers);

  mockApi.get('/conversations', ({ query }) =>
    buildPage(conversations.filter(({ hidden }) => hidden === (query.filter === 'hidden'))),
  );
  mockApi.get(
    '/conversations/{id}',
    ({ path }) =>
      conversations.find(({ id }) => id === path.id) ?? refuseRequest(404, { code: 'not_found' }),
  );
  mockApi.patch('/conversations/{id}', ({ path, body }) => {
    const index = conversations.findIndex(({ id }) => id === path.id);
    return (conversations[index] = { ...conversations[index], ...body } as ConversationDetail);
  });
  mockApi.get('/conversations/{id}/messages', ({ path, query }) =>
    server.log.getPage(path.id!, query),
  );
  return server;
}

/** Renders `Screen` beside the chat runtime, and waits until the socket is connected. */
export async function renderChatScreen<Props extends object>(
  Screen: ComponentType<Props>,
  options?: RenderOptions,
) {
  function ScreenWithRuntime(props: Props) {
    return (
      <>
        <Screen {...props} />
        <ChatRuntime />
      </>
    );
  }
  const params = { conversationId: CONVERSATION_ID };
  const result = await renderScreen(ScreenWithRuntime, { ...options, params });
  await waitFor(() => expect(getChatClient()?.store.getState().isConnected).toBe(true));
  return result;
}
