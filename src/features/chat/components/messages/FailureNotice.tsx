import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PressableScale, Text, useAnnouncement } from '@/components/ui';
import { sizes, spacing } from '@/theme';

import type { OutboxEntry } from '../../client/outboxEntries';
import { getChatClient } from '../../store/chatClientStore';

const NOTICE_KEYS = {
  'message.send': 'message.sendFailed',
  'message.edit': 'message.editFailed',
  'message.delete': 'message.deleteFailed',
} as const;

export function FailureNotice({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation('chat');
  const notice = t(NOTICE_KEYS[entry.frame.type]);
  useAnnouncement(notice);

  return (
    <PressableScale
      haptic
      onPress={() => getChatClient()?.outbox.retryEntry(entry.id)}
      style={styles.notice}
    >
      <Text variant="captionStrong" color="error" align="right">
        {notice}
      </Text>
      {entry.refusalMessage ? (
        <Text variant="caption" color="error" align="right">
          {entry.refusalMessage}
        </Text>
      ) : null}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'flex-end',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
