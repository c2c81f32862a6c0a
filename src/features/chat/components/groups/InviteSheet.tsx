import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, showToast } from '@/components/ui';

import { inviteParticipants } from '../../api/conversations';
import { useParticipants } from '../../hooks/useConversation';
import { formatInviteError } from '../../lib/groupForm';
import type { UserSummary } from '../../types';
import { MemberPickerSheet } from './MemberPickerSheet';

interface InviteSheetProps {
  conversationId: string;
  onClose: () => void;
}

export function InviteSheet({ conversationId, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation('chat');
  const participants = useParticipants(conversationId).data?.items ?? [];
  const [users, setUsers] = useState<UserSummary[]>([]);
  const invitation = useMutation({
    mutationFn: (invitees: UserSummary[]) =>
      inviteParticipants(
        conversationId,
        invitees.map(({ id }) => id),
      ),
    onSuccess: (_result, invitees) => {
      onClose();
      showToast({ tone: 'success', message: t('group.invited', { count: invitees.length }) });
    },
  });
  const count = users.length;

  return (
    <MemberPickerSheet
      users={users}
      onChange={setUsers}
      participantIds={participants.map(({ user }) => user.id)}
      onClose={onClose}
      footer={
        <>
          {invitation.variables === users && invitation.isError && (
            <Banner tone="error" message={formatInviteError(invitation.error, users)} />
          )}
          <Button
            label={count > 0 ? t('group.addCount', { count }) : t('group.add')}
            disabled={count === 0}
            loading={invitation.isPending}
            onPress={() => invitation.mutate(users)}
          />
        </>
      }
    />
  );
}
