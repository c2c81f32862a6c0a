import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { reloadCurrentUser } from '@/api';
import { Button, EmptyState, RowGroup, ScrollScreen } from '@/components/ui';
import { SignOutButton } from '@/features/auth';
import { LegalPageRow } from '@/features/legal';
import type { ScreenProps } from '@/lib/routes';

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>): ReactElement {
  const { t } = useTranslation('account');

  return (
    <ScrollScreen onRefresh={reloadCurrentUser}>
      <EmptyState
        icon="hand-left-outline"
        tone="highlight"
        title={t('suspended.title')}
        message={t('suspended.message')}
      />
      <RowGroup>
        <LegalPageRow page="community-standards" subtitle={t('suspended.appeal')} />
      </RowGroup>
      <SignOutButton />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ScrollScreen>
  );
}
