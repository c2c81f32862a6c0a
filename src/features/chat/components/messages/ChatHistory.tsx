import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui';
import { spacing } from '@/theme';

import { useTimeline } from '../../hooks/useTimeline';
import { getChatClient, useChatState } from '../../store/chatClientStore';
import { EmptyHistory } from './EmptyHistory';
import { MessageList, type MessageListProps } from './MessageList';
import { MessageSkeletons } from './MessageSkeletons';

/** The messages of a chat, or its loading, error or empty state. */
export function ChatHistory(props: Omit<MessageListProps, 'items'>): ReactElement {
  const { conversation } = props;
  const { items, history } = useTimeline(conversation.id);
  const syncError = useChatState((state) => state.syncErrors[conversation.id]);
  if (items.length > 0) return <MessageList {...props} items={items} />;

  function renderState(): ReactElement {
    if (history) return <EmptyHistory conversation={conversation} />;
    if (!syncError) return <MessageSkeletons />;
    const retrySync = (): void => void getChatClient()?.history.syncConversation(conversation.id);
    return <ErrorState error={syncError} onRetry={retrySync} />;
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {renderState()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
});
