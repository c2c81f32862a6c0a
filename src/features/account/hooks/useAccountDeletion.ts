import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import { useTranslation } from 'react-i18next';

import { api, clearSession } from '@/api';
import { requestConfirmation, showToast } from '@/components/ui';
import { useFormatters } from '@/i18n';

const GRACE_PERIOD_DAYS = 30;

interface AccountDeletion {
  /** The formatted date on which a deletion requested today becomes final. */
  purgeDate: string;
  isDeleting: boolean;
  error: Error | null;
  confirmDeletion: () => Promise<void>;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation('account');
  const purgeDate = useFormatters().formatDate(moment().add(GRACE_PERIOD_DAYS, 'days').toDate());
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.delete('/me'),
    onSuccess: async () => {
      await clearSession();
      showToast({ message: t('deletion.done', { date: purgeDate }) });
    },
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { date: purgeDate }),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.cancel'),
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { purgeDate, isDeleting: isPending, error, confirmDeletion };
}
