import { create, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ChatClient } from '../client/ChatClient';
import type { OutboxEntry } from '../client/outboxEntries';
import { createChatStore, type ChatState } from '../client/state';

const EMPTY_CHAT_STORE = createChatStore();

const useClientStore = create<{ client?: ChatClient }>(() => ({}));

export function setChatClient(client: ChatClient | undefined): void {
  useClientStore.setState({ client });
}

/** The session's client. It exists while `ChatRuntime` is mounted. */
export function getChatClient(): ChatClient | undefined {
  return useClientStore.getState().client;
}

export function useChatClient(): ChatClient | undefined {
  return useClientStore((state) => state.client);
}

export function useChatState<Value>(selector: (state: ChatState) => Value): Value {
  return useStore(useChatClient()?.store ?? EMPTY_CHAT_STORE, selector);
}

export function useOutboxEntries(conversationId: string): OutboxEntry[] {
  return useChatState(
    useShallow(({ outbox }) =>
      outbox.filter(({ message }) => message.conversationId === conversationId),
    ),
  );
}

export function useUnreadCount(conversationId: string): number {
  return useChatState((state) => state.unreadStates[conversationId]?.count ?? 0);
}

export function useUnreadTotal(): number {
  return useChatState((state) =>
    Object.values(state.unreadStates).reduce((total, { count }) => total + count, 0),
  );
}
