import { useNavigation } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getCurrentUser, queryClient } from '@/api';
import { formatUserName } from '@/features/users';
import { i18n } from '@/i18n';
import { useServices } from '@/services';
import type { PushService } from '@/services/push';

import { findListedConversation } from '../api/conversationCache';
import { createConversationQuery } from '../api/conversations';
import { registerDevice } from '../api/registerDevice';
import type { ChatClient } from '../client/ChatClient';
import { summarizeMessage } from '../client/history';
import { formatMessagePreview } from '../lib/messageText';
import { getChatClient, useChatClient } from '../store/chatClientStore';
import type { Message } from '../types';

async function findGroupName(conversationId: string): Promise<string | null> {
  const conversation =
    findListedConversation(({ id }) => id === conversationId) ??
    (await queryClient.ensureQueryData(createConversationQuery(conversationId)).catch(() => null));
  return conversation?.name ?? null;
}

async function notifyUser(message: Message, client: ChatClient, push: PushService): Promise<void> {
  const { conversationId } = message;
  const name = formatUserName(message.sender);
  const text = formatMessagePreview(summarizeMessage(message));
  const textWithName = i18n.t('chat:list.previewWithSender', { name, text });
  const isInForeground = focusManager.isFocused();

  if (isInForeground && client.store.getState().openConversationId === conversationId) {
    AccessibilityInfo.announceForAccessibility(textWithName);
    return;
  }
  const groupName = await findGroupName(conversationId);
  // The user may have signed out during the request.
  if (getChatClient() !== client) return;
  await push.showNotification({
    conversationId,
    title: groupName ?? name,
    body: groupName ? textWithName : text,
    // In the foreground, the app plays its own sound.
    hasSound: !isInForeground && getCurrentUser()?.soundOn === true,
  });
}

/** Registers the device, raises a notification per incoming message and opens the tapped one. */
export function useChatNotifications(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const client = useChatClient();

  // As a query, the registration waits for the network and is repeated after a failure.
  useQuery({
    queryKey: ['deviceRegistration'],
    queryFn: () => registerDevice(push),
    staleTime: Infinity,
    refetchOnMount: 'always',
    refetchOnReconnect: true,
  });

  useEffect(() => {
    if (!client) return undefined;
    const subscriptions = [
      client.addFrameListener((frame) => {
        if (frame.type === 'message.new' && frame.message.senderId !== getCurrentUser()?.id) {
          void notifyUser(frame.message, client, push);
        } else if (frame.type === 'message.deleted') {
          // The notification may be showing the deleted text.
          void push.dismissNotification(frame.message.conversationId);
        } else if (frame.type === 'unread' && frame.count === 0) {
          void push.dismissNotification(frame.conversationId);
        }
      }),
      push.onReceive(() => client.socket.checkConnection()),
      push.onPress((conversationId) => navigation.navigate('Chat', { conversationId })),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [client, navigation, push]);
}
