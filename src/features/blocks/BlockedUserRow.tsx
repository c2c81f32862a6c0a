import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Avatar, Button, ListRow } from '@/components/ui';
import { useFormatters } from '@/i18n';

import { confirmUnblock } from './blockActions';

export function BlockedUserRow({ block }: { block: Schemas['BlockedUser'] }): ReactElement {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatters();
  const displayName = block.user?.displayName ?? t('blocks.unavailableMember');

  return (
    <ListRow
      leading={<Avatar user={block.user} />}
      title={displayName}
      subtitle={t('blocks.since', { date: formatDate(block.createdAt) })}
      trailing={
        <Button
          variant="secondary"
          size="compact"
          label={t('blocks.unblock')}
          aria-label={t('blocks.unblockUser', { name: displayName })}
          onPress={() => void confirmUnblock(block.id, displayName)}
        />
      }
    />
  );
}
