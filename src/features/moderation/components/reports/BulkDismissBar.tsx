import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { confirmAndRun, showToast } from '@/components/ui';

import { moderationKeys } from '../../api/moderationKeys';
import { removeQueueItems } from '../../api/queueCache';
import type { ReportSelection } from '../../hooks/useReportSelection';
import { DecisionButtons } from '../DecisionButtons';

export function BulkDismissBar({ selection }: { selection: ReportSelection }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { selectedIds, selectGroups } = selection;
  const count = selectedIds.length;

  const dismissal = useMutation({
    mutationFn: (ids: string[]) => api.post('/moderation/reports/dismiss', { body: { ids } }),
    onSuccess: ({ dismissedIds }, ids) => {
      // The ids that the server skipped were decided by another moderator.
      removeQueueItems(moderationKeys.reports, ids);
      showToast({
        tone: 'success',
        message: t('selection.dismissed', { count: dismissedIds.length }),
      });
    },
  });

  async function confirmDismissal(): Promise<void> {
    const prompt = {
      title: t('selection.confirmTitle', { count }),
      message: t('selection.confirmMessage'),
      confirmLabel: t('actions.dismiss'),
    };
    await confirmAndRun(prompt, () => dismissal.mutateAsync(selectedIds));
  }

  return (
    <DecisionButtons
      size="regular"
      buttons={[
        {
          label: t('common:actions.cancel'),
          variant: 'secondary',
          onPress: () => selectGroups(() => false),
        },
        {
          label: t('selection.dismiss', { count }),
          loading: dismissal.isPending,
          onPress: confirmDismissal,
        },
      ]}
    />
  );
}
