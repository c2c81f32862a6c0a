import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

import { formatConversationIntro } from '../../lib/conversationText';
import { useChatState } from '../../store/chatClientStore';
import type { OpenConversation } from '../../types';

interface HistoryHeaderProps {
  conversation: OpenConversation;
  hasFailed: boolean;
  onRetry: () => void;
}

/** What precedes the oldest loaded message: the older page's state, or the start of the chat. */
export function HistoryHeader({
  conversation,
  hasFailed,
  onRetry,
}: HistoryHeaderProps): ReactElement {
  const { t } = useTranslation(['chat', 'ui']);
  const { colors } = useTheme();
  const olderCursor = useChatState((state) => state.histories[conversation.id]?.olderCursor);

  function renderContent(): ReactElement | null {
    if (olderCursor === undefined) return null;
    if (olderCursor === null) {
      return (
        <Text variant="caption" color="foregroundSecondary" align="center">
          {formatConversationIntro(conversation)}
        </Text>
      );
    }
    if (!hasFailed) return <ActivityIndicator aria-label={t('ui:loading')} color={colors.accent} />;
    return (
      <Button
        variant="tonal"
        size="compact"
        icon="refresh"
        label={t('history.loadOlder')}
        onPress={onRetry}
      />
    );
  }

  return <View style={styles.header}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  // One height for all states, so that the messages do not shift when the state changes.
  header: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
