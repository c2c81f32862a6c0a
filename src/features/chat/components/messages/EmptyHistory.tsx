import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

import { formatConversationIntro } from '../../lib/conversationText';
import type { OpenConversation } from '../../types';
import { InviteSheet } from '../groups/InviteSheet';

/** A chat without messages. The only member of a group is asked to invite others. */
export function EmptyHistory({ conversation }: { conversation: OpenConversation }): ReactElement {
  const { t } = useTranslation('chat');
  const [isInviting, setIsInviting] = useState(false);
  const isOnlyParticipant = conversation.type === 'group' && conversation.participantCount === 1;

  return (
    <>
      {isOnlyParticipant ? (
        <EmptyState
          icon="people-outline"
          title={t('history.aloneTitle')}
          message={t('history.aloneMessage')}
          action={{ label: t('group.invite'), onPress: () => setIsInviting(true) }}
        />
      ) : (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('history.emptyTitle')}
          message={formatConversationIntro(conversation)}
        />
      )}
      {isInviting && (
        <InviteSheet conversationId={conversation.id} onClose={() => setIsInviting(false)} />
      )}
    </>
  );
}
