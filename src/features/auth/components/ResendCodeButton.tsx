import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { Button, showToast } from '@/components/ui';

export function ResendCodeButton({ sendCode }: { sendCode: () => Promise<void> }): ReactElement {
  const { t } = useTranslation('auth');
  const { mutate, isPending } = useMutation({
    mutationFn: sendCode,
    onSuccess: () => showToast({ tone: 'success', message: t('resendCode.done') }),
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });

  return (
    <Button
      variant="text"
      size="compact"
      label={t('resendCode.action')}
      loading={isPending}
      onPress={mutate}
    />
  );
}
