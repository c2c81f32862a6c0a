import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/services';

import { useChatClient, useChatState } from '../store/chatClientStore';

/** Whether the screen is on top and the app is in the foreground. */
function useIsVisible(): boolean {
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isAppFocused;
}

/** While the chat is visible, keeps it synchronized and free of notifications. */
export function useOpenConversation(conversationId: string): void {
  const client = useChatClient();
  const { push } = useServices();
  const isVisible = useIsVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    void push.dismissNotification(conversationId);
    return client?.openConversation(conversationId);
  }, [client, push, conversationId, isVisible]);
}

/** Marks the loaded messages as read while the chat is visible and `isAtLatest`. */
export function useReadReceipts(conversationId: string, isAtLatest: boolean): void {
  const client = useChatClient();
  const isReading = useIsVisible() && isAtLatest;
  const lastSequence = useChatState(
    (state) => state.histories[conversationId]?.messages.at(-1)?.sequence,
  );

  useEffect(() => {
    if (isReading && lastSequence) client?.unread.markRead(conversationId, lastSequence);
  }, [client, conversationId, isReading, lastSequence]);
}
