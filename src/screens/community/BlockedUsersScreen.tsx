import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '@/components/ui';
import { BlockedUserRow, useBlockedUsers } from '@/features/blocks';
import { UserList } from '@/features/users';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('community');
  const list = useBlockedUsers();

  return (
    <Screen header={<StackHeader title={t('blocks.title')} />}>
      <UserList
        list={list}
        renderRow={(block) => <BlockedUserRow block={block} />}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('blocks.emptyTitle')}
            message={t('blocks.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
