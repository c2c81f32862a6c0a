import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { api } from '@/api';
import { confirmAndRun, showToast } from '@/components/ui';

import { moderationKeys } from '../../api/moderationKeys';
import { removeQueueItems } from '../../api/queueCache';
import type { ReportSelection } from '../../hooks/useReportSelection';
import { DecisionButtons } from '../DecisionButtons';

export function BulkDismissBar({ selection }: { selection: ReportSelection }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const { selectedIds, selectGroups } = selection;
  const isFocused = useIsFocused();
  const count = selectedIds.length;

  function clearSelection(): void {
    selectGroups(() => false);
  }

  // Android's back button ends the selection before it leaves the screen.
  const handleBackPress = useEffectEvent(() => {
    if (isFocused) clearSelection();
    return isFocused;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return (): void => subscription.remove();
  }, []);

  async function dismissSelection(): Promise<void> {
    const body = { ids: selectedIds };
    const { dismissedIds } = await api.post('/moderation/reports/dismiss', { body });
    // The ids that the server skipped were decided by another moderator.
    removeQueueItems(moderationKeys.reports, selectedIds);
    showToast({
      tone: 'success',
      message: t('selection.dismissed', { count: dismissedIds.length }),
    });
  }

  async function confirmDismissal(): Promise<void> {
    const prompt = {
      title: t('selection.confirmTitle', { count }),
      message: t('selection.confirmMessage'),
      confirmLabel: t('actions.dismiss'),
    };
    await confirmAndRun(prompt, dismissSelection);
  }

  return (
    <DecisionButtons
      size="regular"
      buttons={[
        {
          label: t('common:actions.cancel'),
          variant: 'secondary',
          onPress: clearSelection,
        },
        {
          label: t('selection.dismiss', { count }),
          onPress: confirmDismissal,
        },
      ]}
    />
  );
}
