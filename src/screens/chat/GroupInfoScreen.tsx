import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  QueryFallback,
  RowSkeletons,
  Screen,
  StackHeader,
  useRefreshControl,
} from '@/components/ui';
import {
  ConversationFallback,
  GroupSummary,
  ParticipantRow,
  useConversation,
  useParticipants,
} from '@/features/chat';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

export function GroupInfoScreen({ route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { t } = useTranslation('chat');
  const insets = useSafeAreaInsets();
  const { conversationId } = route.params;
  const { conversation, query } = useConversation(conversationId);
  const participantsQuery = useParticipants(conversationId);
  const refreshControl = useRefreshControl(participantsQuery.refetch);
  if (!conversation) return <ConversationFallback query={query} skeleton={<RowSkeletons />} />;

  return (
    <Screen header={<StackHeader title={t('group.info')} />}>
      <FlashList
        data={participantsQuery.data?.items ?? []}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <ParticipantRow conversation={conversation} participant={item} />}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
        ListHeaderComponent={<GroupSummary conversation={conversation} />}
        ListEmptyComponent={
          <View style={styles.fallback}>
            <QueryFallback query={participantsQuery} skeleton={<RowSkeletons count={3} />} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fallback: { paddingHorizontal: spacing.lg },
});
