import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { Banner, Button, ListRow, RowGroup, ScrollScreen, StackHeader } from '@/components/ui';
import { useAccountDeletion } from '@/features/account';
import { ScreenIntro } from '@/features/auth';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { purgeDate, isDeleting, error, confirmDeletion } = useAccountDeletion();

  return (
    <ScrollScreen header={<StackHeader />}>
      <ScreenIntro
        icon="trash-outline"
        tone="error"
        title={t('deletion.title')}
        subtitle={t('deletion.subtitle')}
      />
      <RowGroup>
        <ListRow icon="person-remove-outline" title={t('deletion.profile')} />
        <ListRow icon="storefront-outline" title={t('deletion.listings')} />
        <ListRow icon="chatbubbles-outline" title={t('deletion.messages')} />
      </RowGroup>
      <Banner icon="time-outline" message={t('deletion.gracePeriod', { date: purgeDate })} />
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button
        variant="destructive"
        label={t('deletion.submit')}
        loading={isDeleting}
        onPress={confirmDeletion}
      />
    </ScrollScreen>
  );
}
