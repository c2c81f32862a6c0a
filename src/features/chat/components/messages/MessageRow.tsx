import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui';
import { createThemedStyles, spacing } from '@/theme';

import { hasCommittedContent } from '../../lib/messageActions';
import type { TimelineItem } from '../../lib/timeline';
import { startReply } from '../../store/composerDrafts';
import { FailureNotice } from './FailureNotice';
import { MessageBubble } from './MessageBubble';
import type { RowContext } from './rowContext';
import { SwipeToReply } from './SwipeToReply';
import { DaySeparator, UnreadMarker } from './TimelineMarkers';

const AVATAR_SIZE = 32;

interface MessageRowProps extends TimelineItem {
  context: RowContext;
  isHighlighted: boolean;
}

export const MessageRow = memo(function MessageRow({
  context,
  isHighlighted,
  ...item
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  const { message, entry, isOwn } = item;
  const { sender } = message;

  return (
    <View>
      {item.startsDay && <DaySeparator timestamp={message.createdAt} />}
      {item.startsUnread && <UnreadMarker />}
      <View style={[item.startsRun && styles.runStart, isHighlighted && styles.highlighted]}>
        <SwipeToReply
          enabled={context.isAvailable && hasCommittedContent(item)}
          onReply={() => startReply(message)}
        >
          <View style={[styles.row, isOwn && styles.ownRow]}>
            {context.isGroup && !isOwn && (
              <View style={styles.avatar}>
                {item.endsRun && (
                  <Avatar
                    user={sender}
                    size={AVATAR_SIZE}
                    onPress={sender.isDeleted ? undefined : () => context.onUserPress(sender.id)}
                  />
                )}
              </View>
            )}
            <MessageBubble item={item} context={context} />
          </View>
        </SwipeToReply>
        {entry?.status === 'failed' && <FailureNotice entry={entry} />}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  runStart: { marginTop: 6 },
  highlighted: { backgroundColor: colors.highlightContainer },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 1.5,
  },
  ownRow: { justifyContent: 'flex-end' },
  // The margin leaves room for the owner icon under the avatar.
  avatar: { width: AVATAR_SIZE, marginBottom: 6 },
}));
