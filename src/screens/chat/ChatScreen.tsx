import type { ReactElement } from 'react';

import { ChatView, ConversationFallback, MessageSkeletons, useConversation } from '@/features/chat';
import type { ScreenProps } from '@/lib/routes';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { conversation, query } = useConversation(route.params.conversationId);
  if (!conversation) return <ConversationFallback query={query} skeleton={<MessageSkeletons />} />;
  return <ChatView conversation={conversation} />;
}
