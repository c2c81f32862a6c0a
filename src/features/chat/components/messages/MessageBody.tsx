import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, openWebPage, Text, type Action, type IconName } from '@/components/ui';
import { formatUserName } from '@/features/users';
import { useFormatters } from '@/i18n';
import { fontFamilies, spacing } from '@/theme';

import { summarizeMessage } from '../../client/history';
import { createAccessibilityActions } from '../../lib/accessibilityActions';
import { formatMessagePreview, splitMessageText, type TextSegment } from '../../lib/messageText';
import type { TimelineItem } from '../../lib/timeline';

const STATUS_ICONS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
} as const satisfies Record<string, IconName>;

interface MessageBodyProps {
  item: TimelineItem;
  actions: Action[];
  onLongPress: () => void;
  onUserPress: (userId: string) => void;
}

/** The text, time and status of a message: the element that screen readers focus and act on. */
export function MessageBody({
  item,
  actions,
  onLongPress,
  onUserPress,
}: MessageBodyProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormatters();
  const { message, entry, isOwn, isRead } = item;
  const secondaryColor = isOwn ? 'onAccent' : 'foregroundSecondary';
  const status = entry?.status ?? (isRead ? 'read' : 'sent');
  const hasContent = message.state === 'sent';
  const hasStatus = isOwn && (hasContent || entry !== undefined);
  const time = formatTime(message.createdAt);
  const caption = hasContent && message.editedAt ? `${t('message.edited')} · ${time}` : time;

  function getPressHandler({ url, mention }: TextSegment): (() => void) | undefined {
    if (url) return () => openWebPage(url);
    const user = mention?.user;
    return user && !user.isDeleted ? () => onUserPress(user.id) : undefined;
  }

  const segments = splitMessageText(message).map((segment) => ({
    ...segment,
    onPress: getPressHandler(segment),
  }));
  const segmentActions = segments.flatMap(({ text, onPress }) =>
    onPress ? [{ label: t('message.open', { name: text }), onPress }] : [],
  );
  const labelParts = [
    isOwn ? t('you') : formatUserName(message.sender),
    (message.text !== '' || !hasContent) && formatMessagePreview(summarizeMessage(message)),
    caption,
    hasStatus && t(`message.status.${status}`),
  ];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      {...createAccessibilityActions([...actions, ...segmentActions])}
      style={styles.body}
    >
      {message.state !== 'sent' && (
        <View style={styles.placeholder}>
          <Icon name="ban-outline" size={15} color={secondaryColor} />
          <Text color={secondaryColor} style={styles.placeholderText}>
            {t(`message.${message.state}`)}
          </Text>
        </View>
      )}
      {segments.length > 0 && (
        <Text color={isOwn ? 'onAccent' : 'foreground'} style={styles.text}>
          {segments.map(({ text, url, mention, onPress }, index) =>
            url || mention ? (
              <Text
                key={index}
                color={isOwn ? 'onAccent' : 'accent'}
                onPress={onPress}
                onLongPress={onLongPress}
                style={[styles.text, url ? styles.link : styles.mention]}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      )}
      <View style={styles.caption}>
        <Text color={secondaryColor} maxFontSizeMultiplier={1.5} style={styles.captionText}>
          {caption}
        </Text>
        {hasStatus && <Icon name={STATUS_ICONS[status]} size={15} color={secondaryColor} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The caption shares the line of a short text and wraps under a long one.
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  text: { flexShrink: 1, maxWidth: '100%', fontSize: 16, lineHeight: 22 },
  link: { textDecorationLine: 'underline' },
  mention: { fontFamily: fontFamilies.semibold },
  placeholder: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  placeholderText: { flexShrink: 1, fontStyle: 'italic' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  captionText: { fontSize: 11, lineHeight: 16 },
});
