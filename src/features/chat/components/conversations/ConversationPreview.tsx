import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api';
import { Icon, Text, type IconName } from '@/components/ui';
import { formatFirstName } from '@/features/users';
import { spacing, useIsLargeText, type ColorName } from '@/theme';

import { summarizeMessage } from '../../client/history';
import type { OutboxEntry } from '../../client/outboxEntries';
import { formatTypingStatus } from '../../lib/conversationText';
import { formatMessagePreview } from '../../lib/messageText';
import { useChatState, useOutboxEntries } from '../../store/chatClientStore';
import { useComposerDraft } from '../../store/composerDrafts';
import type { Conversation, MessageSummary } from '../../types';

interface Preview {
  text: string;
  icon?: IconName;
  color?: ColorName;
}

function summarizeEntry({ message, images }: OutboxEntry): MessageSummary {
  return { ...summarizeMessage(message), imageCount: images.length + message.images.length };
}

function usePreview(conversation: Conversation): Preview {
  const { t } = useTranslation('chat');
  const userId = useCurrentUser().id;
  const { id, type, lastMessage } = conversation;
  const typingUsers = useChatState((state) => state.typingUsers[id]);
  const entries = useOutboxEntries(id);
  const draftText = useComposerDraft(id).text.trim().replace(/\s+/g, ' ');
  const unsentEntry = entries.findLast(({ frame }) => frame.type === 'message.send');

  function formatWithSender(summary: MessageSummary): string {
    const text = formatMessagePreview(summary);
    const isOwn = summary.sender.id === userId;
    if (summary.state !== 'sent' || (type === 'direct' && !isOwn)) return text;
    const name = isOwn ? t('you') : formatFirstName(summary.sender);
    return t('list.previewWithSender', { name, text });
  }

  if (typingUsers && conversation.isAvailable) {
    return { text: formatTypingStatus(conversation, typingUsers), color: 'accent' };
  }
  if (entries.some(({ status }) => status === 'failed')) {
    return { text: t('message.status.failed'), icon: 'alert-circle', color: 'error' };
  }
  if (draftText && conversation.isAvailable) {
    return { text: t('list.draft', { text: draftText }), color: 'highlight' };
  }
  if (unsentEntry) {
    return { text: formatWithSender(summarizeEntry(unsentEntry)), icon: 'time-outline' };
  }
  if (!lastMessage) return { text: t('history.emptyTitle') };
  const icon = lastMessage.imageCount > 0 ? 'image-outline' : undefined;
  return { text: formatWithSender(lastMessage), icon };
}

interface ConversationPreviewProps {
  conversation: Conversation;
  isUnread: boolean;
}

export function ConversationPreview({
  conversation,
  isUnread,
}: ConversationPreviewProps): ReactElement {
  const isLargeText = useIsLargeText();
  const defaultColor = isUnread ? 'foreground' : 'foregroundSecondary';
  const { text, icon, color = defaultColor } = usePreview(conversation);
  return (
    <View style={styles.preview}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text color={color} numberOfLines={isLargeText ? 2 : 1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
