import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { Avatar, IconButton, ListRow } from '@/components/ui';

import { confirmRemoval } from '../../lib/conversationActions';
import type { OpenConversation, Participant } from '../../types';

interface ParticipantRowProps {
  conversation: OpenConversation;
  participant: Participant;
}

export function ParticipantRow({ conversation, participant }: ParticipantRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { user, role } = participant;
  const isCurrentUser = useCurrentUser().id === user.id;
  const notes = [isCurrentUser && t('you'), role === 'admin' && t('group.admin')];

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={notes.filter(Boolean).join(' · ')}
      chevron={false}
      onPress={() => navigation.navigate('MemberProfile', { userId: user.id })}
      trailing={
        conversation.role === 'admin' &&
        !isCurrentUser && (
          <IconButton
            variant="plain"
            color="foregroundSecondary"
            icon="remove-circle-outline"
            label={t('group.removeNamed', { name: user.displayName })}
            onPress={() => void confirmRemoval(conversation.id, user)}
          />
        )
      }
    />
  );
}
