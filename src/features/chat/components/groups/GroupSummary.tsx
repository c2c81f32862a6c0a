import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api';
import { ListRow, OfflineBanner, RowGroup, SectionHeader, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { confirmLeave, hideConversation } from '../../lib/conversationActions';
import { formatConversationSubtitle } from '../../lib/conversationText';
import type { OpenConversation } from '../../types';
import { ConversationAvatar } from '../ConversationAvatar';
import { EditGroupSheet } from './EditGroupSheet';
import { InviteSheet } from './InviteSheet';

interface GroupSummaryProps {
  conversation: OpenConversation;
  participantIds: string[];
}

/** The part of Group info above the member list: the group's identity and its actions. */
export function GroupSummary({ conversation, participantIds }: GroupSummaryProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const [openSheet, setOpenSheet] = useState<'invite' | 'edit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, name, role } = conversation;

  async function exitAfter(action: Promise<boolean>): Promise<void> {
    if (await action) navigation.navigate('Tabs', { screen: 'Messages' });
  }

  return (
    <View style={styles.container}>
      <OfflineBanner />
      <View style={styles.identity}>
        <ConversationAvatar conversation={conversation} size={88} />
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        <Text color="foregroundSecondary" align="center">
          {formatConversationSubtitle(conversation)}
        </Text>
      </View>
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
          icon="eye-off-outline"
          title={t('hidden.hide')}
          chevron={false}
          onPress={() => void exitAfter(hideConversation(id))}
        />
        <ListRow
          icon="exit-outline"
          title={t('group.leave')}
          destructive
          chevron={false}
          onPress={() => void exitAfter(confirmLeave(id, userId))}
        />
      </RowGroup>
      <SectionHeader title={t('group.members')} />
      {openSheet === 'invite' && (
        <InviteSheet conversationId={id} participantIds={participantIds} onClose={closeSheet} />
      )}
      {openSheet === 'edit' && <EditGroupSheet conversation={conversation} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  identity: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
