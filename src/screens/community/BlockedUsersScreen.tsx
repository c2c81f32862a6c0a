import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, RowSkeletons, Screen, StackHeader } from '@/components/ui';
import { BlockedUserRow, useBlockedUsers } from '@/features/blocks';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { query } = useBlockedUsers();

  return (
    <Screen header={<StackHeader title={t('blocks.title')} />}>
      <PagedList
        query={query}
        padded={false}
        keyExtractor={(block) => block.id}
        renderItem={({ item }) => <BlockedUserRow block={item} />}
        skeleton={<RowSkeletons count={3} />}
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
