import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api';
import { ListRow, OfflineBanner, RowGroup, SectionHeader } from '@/components/ui';
import { COVER_AVATAR_SIZE, CoverCard } from '@/features/users';
import { spacing, useTheme } from '@/theme';

import { useHideAction } from '../../hooks/useHideAction';
import { useReturnToMessages } from '../../hooks/useReturnToMessages';
import { confirmLeave } from '../../lib/conversationActions';
import { formatConversationTitle, formatGroupSubtitle } from '../../lib/conversationText';
import type { OpenConversation } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';
import { EditGroupSheet } from './EditGroupSheet';
import { InviteSheet } from './InviteSheet';

/** The part of Group info above the member list: the group's identity and its actions. */
export function GroupSummary({ conversation }: { conversation: OpenConversation }): ReactElement {
  const { t } = useTranslation(['chat', 'ui']);
  const { colors } = useTheme();
  const returnToMessages = useReturnToMessages();
  const userId = useCurrentUser().id;
  const [openSheet, setOpenSheet] = useState<'invite' | 'edit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, role } = conversation;
  const { hideAction, isHiding } = useHideAction(id, returnToMessages);

  async function leaveGroup(): Promise<void> {
    if (await confirmLeave(id, userId)) returnToMessages();
  }

  return (
    <View style={styles.container}>
      <OfflineBanner />
      <CoverCard
        id={id}
        avatar={<ConversationAvatar conversation={conversation} size={COVER_AVATAR_SIZE} />}
        title={formatConversationTitle(conversation)}
        subtitle={formatGroupSubtitle(conversation)}
      />
      <RowGroup>
        <ListRow
          icon="person-add-outline"
          title={t('group.invite')}
          onPress={() => setOpenSheet('invite')}
        />
        {role === 'admin' && (
          <ListRow
            icon="create-outline"
            title={t('group.edit')}
            onPress={() => setOpenSheet('edit')}
          />
        )}
        <ListRow
          icon={hideAction.icon}
          title={hideAction.label}
          trailing={
            isHiding && <ActivityIndicator aria-label={t('ui:loading')} color={colors.accent} />
          }
          chevron={false}
          onPress={hideAction.onPress}
        />
        <ListRow
          icon="exit-outline"
          title={t('group.leave')}
          destructive
          chevron={false}
          onPress={() => void leaveGroup()}
        />
      </RowGroup>
      <SectionHeader title={t('group.members')} />
      {openSheet === 'invite' && <InviteSheet conversationId={id} onClose={closeSheet} />}
      {openSheet === 'edit' && <EditGroupSheet conversation={conversation} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
});
