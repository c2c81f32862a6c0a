import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '@/api';
import { Button, requestConfirmation } from '@/components/ui';

type SignOutButtonProps = Pick<ComponentProps<typeof Button>, 'variant'>;

export function SignOutButton({ variant = 'secondary' }: SignOutButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { mutate, isPending } = useMutation({ mutationFn: signOut });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return (
    <Button
      variant={variant}
      icon="log-out-outline"
      label={t('signOut.action')}
      loading={isPending}
      onPress={confirmSignOut}
    />
  );
}
