import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/api';
import { Button, confirmAndRun, type ButtonProps } from '@/components/ui';

export function SignOutButton({
  variant = 'secondary',
}: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation('auth');
  const confirmation = {
    title: t('signOut.title'),
    message: t('signOut.message'),
    confirmLabel: t('signOut.action'),
    destructive: true,
  };

  return (
    <Button
      variant={variant}
      icon="log-out-outline"
      label={t('signOut.action')}
      onPress={() => confirmAndRun(confirmation, signOut)}
    />
  );
}
