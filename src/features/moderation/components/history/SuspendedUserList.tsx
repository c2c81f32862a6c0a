import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '@/api';
import { Button, Card } from '@/components/ui';
import { useFormatters } from '@/i18n';

import { moderationKeys } from '../../api/moderationKeys';
import { useQueueQuery } from '../../hooks/queries';
import { useDecision } from '../../hooks/useDecision';
import { cardStyles } from '../cardStyles';
import { QueueList } from '../QueueList';
import { UserHeader } from '../UserHeader';

export function SuspendedUserList(): ReactElement {
  const list = useQueueQuery(moderationKeys.suspendedUsers, (options) =>
    api.get('/moderation/users', options),
  );
  return (
    <QueueList
      section="suspendedUsers"
      list={list}
      renderCard={(user) => <SuspendedUserCard user={user} />}
    />
  );
}

function SuspendedUserCard({ user }: { user: Schemas['SuspendedUser'] }): ReactElement {
  const { t } = useTranslation('moderation');
  const { formatDate } = useFormatters();
  const unsuspension = useDecision({
    listKey: moderationKeys.suspendedUsers,
    itemId: user.id,
    sendRequest: () => api.post('/moderation/users/{id}/unsuspend', { path: { id: user.id } }),
    successMessage: t('outcomes.unsuspend'),
  });

  return (
    <Card style={cardStyles.body}>
      <UserHeader
        user={user}
        caption={t('history.suspendedSince', { date: formatDate(user.suspendedAt) })}
        hasProfile={false}
      />
      <Button
        variant="tonal"
        size="compact"
        icon="person-outline"
        label={t('actions.unsuspend')}
        aria-label={t('actions.unsuspendNamed', { name: user.displayName })}
        loading={unsuspension.isPending}
        onPress={unsuspension.submit}
      />
    </Card>
  );
}
