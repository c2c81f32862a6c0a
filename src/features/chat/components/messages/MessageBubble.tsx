import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, PressableScale, showActionSheet, Text, triggerHaptic } from '@/components/ui';
import { createThemedStyles, radii, spacing, useIsLargeText } from '@/theme';

import { listMessageActions } from '../../lib/messageActions';
import { formatMessageExcerpt } from '../../lib/messageText';
import type { TimelineItem } from '../../lib/timeline';
import { getChatClient } from '../../store/chatClientStore';
import { LinkPreviewCard } from './LinkPreviewCard';
import { MessageBody } from './MessageBody';
import { MessageImages } from './MessageImages';
import { Quote } from './Quote';
import type { RowContext } from './rowContext';
import { SenderName } from './SenderName';

const LONG_PRESS_DELAY_MS = 300;
const JOINED_CORNER_RADIUS = 6;

interface MessageBubbleProps {
  item: TimelineItem;
  context: RowContext;
}

export function MessageBubble({ item, context }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { message, entry, isOwn, startsRun } = item;
  const { replyTo, linkPreview } = message;
  const hasImages = message.images.length > 0 || Boolean(entry?.images.length);
  const secondaryColor = isOwn ? 'onAccent' : 'foregroundSecondary';
  const actions = listMessageActions(item, context);

  function openMenu(): void {
    if (actions.length === 0) return;
    triggerHaptic('impact');
    showActionSheet({ title: formatMessageExcerpt(message), actions });
  }

  function retryIfFailed(): void {
    if (entry?.status === 'failed') getChatClient()?.outbox.retryEntry(entry.id);
  }

  // The bubble is not one accessibility element, so that its quote, photos and link are reachable.
  return (
    <Pressable
      accessible={false}
      testID="message-bubble"
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={openMenu}
      onPress={retryIfFailed}
      style={[
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !startsRun && (isOwn ? styles.ownContinued : styles.otherContinued),
        (hasImages || linkPreview !== null) && styles.wide,
        isLargeText && styles.largeText,
      ]}
    >
      {context.isGroup && !isOwn && startsRun && message.state === 'sent' && (
        <SenderName aria-hidden sender={message.sender} />
      )}
      {message.forwardedFromId !== null && (
        <View style={styles.forwarded}>
          <Icon name="arrow-redo" size={13} color={secondaryColor} />
          <Text variant="caption" color={secondaryColor}>
            {t('message.forwarded')}
          </Text>
        </View>
      )}
      {message.replyToId !== null && (
        <PressableScale
          accessibilityHint={t('message.showOriginal')}
          disabled={!replyTo}
          onPress={() => replyTo && context.onQuotePress(replyTo)}
          onLongPress={openMenu}
        >
          <Quote original={replyTo} isOnAccent={isOwn} />
        </PressableScale>
      )}
      {hasImages && (
        <MessageImages item={item} onPress={context.onImagePress} onLongPress={openMenu} />
      )}
      {linkPreview && (
        <LinkPreviewCard preview={linkPreview} isOnAccent={isOwn} onLongPress={openMenu} />
      )}
      <MessageBody
        item={item}
        actions={actions}
        onLongPress={openMenu}
        onUserPress={context.onUserPress}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    gap: spacing.xs,
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.bubble,
  },
  own: { borderBottomRightRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.accent },
  other: {
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  ownContinued: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  otherContinued: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  wide: { width: 280 },
  largeText: { maxWidth: '94%' },
  forwarded: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
