import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { createThemedStyles, spacing, useReducedMotion } from '@/theme';

import { useReadReceipts } from '../../hooks/useOpenConversation';
import { useQuoteNavigation } from '../../hooks/useQuoteNavigation';
import { END_THRESHOLD, useScrollToLatest } from '../../hooks/useScrollToLatest';
import type { TimelineItem } from '../../lib/timeline';
import { getChatClient, useUnreadCount } from '../../store/chatClientStore';
import type { OpenConversation } from '../../types';
import { HistoryHeader } from './HistoryHeader';
import { MessageRow } from './MessageRow';
import type { RowContext } from './rowContext';

export interface MessageListProps extends Pick<RowContext, 'onForward' | 'onImagePress'> {
  conversation: OpenConversation;
  items: TimelineItem[];
}

export function MessageList({
  conversation,
  items,
  onForward,
  onImagePress,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const animated = !useReducedMotion();
  const { id: conversationId, type, isAvailable } = conversation;
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [firstUnreadIndex] = useState(() => items.findIndex((item) => item.startsUnread));
  const { isAtLatest, scrollToLatest, handleScroll, handleLayout } = useScrollToLatest(
    items,
    listRef,
  );
  const unreadCount = useUnreadCount(conversationId);
  const { showOriginal, highlightedId } = useQuoteNavigation(conversationId, items, listRef);
  const olderPage = useMutation({
    mutationFn: async () => getChatClient()?.history.loadOlderPage(conversationId),
  });
  useReadReceipts(conversationId, isAtLatest);

  const context = useMemo(
    (): RowContext => ({
      isGroup: type === 'group',
      isAvailable,
      onForward,
      onImagePress,
      onQuotePress: showOriginal,
      onUserPress: (userId) => navigation.navigate('MemberProfile', { userId }),
    }),
    [type, isAvailable, onForward, onImagePress, showOriginal, navigation],
  );

  function loadOlderPage(): void {
    if (!olderPage.isPending) olderPage.mutate();
  }

  const jumpLabels = [
    t('history.jumpToLatest'),
    unreadCount > 0 && t('list.unreadCount', { count: unreadCount }),
  ];

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={({ message }) => message.id}
        getItemType={({ isOwn }) => (isOwn ? 'own' : 'other')}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            context={context}
            isHighlighted={item.message.id === highlightedId}
          />
        )}
        initialScrollIndex={firstUnreadIndex === -1 ? undefined : firstUnreadIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: END_THRESHOLD,
          animateAutoScrollToBottom: animated,
        }}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <HistoryHeader
            conversation={conversation}
            hasFailed={olderPage.isError}
            onRetry={loadOlderPage}
          />
        }
      />
      {!isAtLatest && (
        <IconButton
          icon="chevron-down"
          label={jumpLabels.filter(Boolean).join(', ')}
          badgeCount={unreadCount}
          onPress={scrollToLatest}
          style={styles.jumpButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md, ...shadows.raised },
}));
