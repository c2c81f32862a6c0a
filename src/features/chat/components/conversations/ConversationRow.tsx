import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  CountBadge,
  PressableScale,
  showActionSheet,
  Text,
  triggerHaptic,
  type MenuAction,
} from '@/components/ui';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import { useHideAction } from '../../hooks/useHideAction';
import { createAccessibilityActions } from '../../lib/accessibilityActions';
import { formatConversationTitle } from '../../lib/conversationText';
import { getChatClient, useUnreadCount } from '../../store/chatClientStore';
import type { Conversation } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';
import { ConversationPreview } from './ConversationPreview';

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTimeOrDay } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id, lastMessage, lastMessageAt } = conversation;
  const unreadCount = useUnreadCount(id);
  const { hideAction, isHiding } = useHideAction(id);
  const title = formatConversationTitle(conversation);

  const actions: MenuAction[] = [hideAction];
  if (unreadCount > 0 && lastMessage) {
    actions.unshift({
      label: t('list.markRead'),
      icon: 'checkmark-done',
      onPress: () => getChatClient()?.unread.markRead(id, lastMessage.sequence),
    });
  }

  function openMenu(): void {
    triggerHaptic('impact');
    showActionSheet({ title, actions });
  }

  return (
    <PressableScale
      feedback="highlight"
      aria-busy={isHiding}
      {...createAccessibilityActions(actions)}
      onPress={() => navigation.navigate('Chat', { conversationId: id })}
      onLongPress={openMenu}
      style={[styles.row, isLargeText && styles.tallRow, isHiding && styles.hiding]}
    >
      <ConversationAvatar conversation={conversation} size={isLargeText ? 40 : 52} />
      <View style={styles.text}>
        <View style={!isLargeText && styles.line}>
          <Text
            variant="bodyStrong"
            numberOfLines={isLargeText ? 2 : 1}
            style={!isLargeText && styles.title}
          >
            {title}
          </Text>
          <Text variant="caption" color={unreadCount > 0 ? 'accent' : 'foregroundSecondary'}>
            {formatTimeOrDay(lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <ConversationPreview conversation={conversation} isUnread={unreadCount > 0} />
          {unreadCount > 0 && (
            <View role="img" aria-label={t('list.unreadCount', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tallRow: { alignItems: 'flex-start' },
  hiding: { opacity: 0.5 },
  text: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, fontSize: 16 },
});
