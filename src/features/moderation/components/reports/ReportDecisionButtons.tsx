import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '@/api';
import { requestConfirmation, type ButtonProps } from '@/components/ui';

import { moderationKeys } from '../../api/moderationKeys';
import { useDecision } from '../../hooks/useDecision';
import { useRestoreTarget } from '../../hooks/useRestoreTarget';
import { createSuspensionPrompt } from '../../texts';
import { DecisionButtons } from '../DecisionButtons';

export function ReportDecisionButtons({ group }: { group: Schemas['ReportGroup'] }): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const path = { id: group.id };
  const item = { listKey: moderationKeys.reports, itemId: group.id };

  const restoration = useRestoreTarget(group.id);
  const dismissal = useDecision({
    ...item,
    sendRequest: () => api.post('/moderation/reports/{id}/dismiss', { path }),
    successMessage: t(group.autoHidden ? 'outcomes.restore' : 'outcomes.dismiss'),
  });
  const hiding = useDecision({
    ...item,
    sendRequest: () => api.post('/moderation/reports/{id}/hide', { path }),
    successMessage: t('outcomes.hide'),
    undoAction: { label: t('common:actions.undo'), onPress: restoration.submit },
  });
  const suspension = useDecision({
    ...item,
    sendRequest: () => api.post('/moderation/reports/{id}/suspend', { path }),
    successMessage: t('outcomes.suspend'),
  });

  async function confirmSuspension(): Promise<void> {
    if (await requestConfirmation(createSuspensionPrompt(group.author))) suspension.submit();
  }

  const buttons: ButtonProps[] = [
    {
      label: t('actions.dismiss'),
      variant: 'secondary',
      loading: dismissal.isPending,
      onPress: dismissal.submit,
    },
    {
      label: t('actions.hide'),
      variant: 'tonal',
      loading: hiding.isPending,
      onPress: hiding.submit,
    },
  ];
  if (group.canSuspendAuthor) {
    buttons.push({
      label: t('actions.suspend'),
      variant: 'destructive',
      loading: suspension.isPending,
      onPress: confirmSuspension,
    });
  }
  return <DecisionButtons buttons={buttons} />;
}
