import { useTranslation } from 'react-i18next';

import { api } from '@/api';

import { moderationKeys } from '../api/moderationKeys';
import { useDecision, type Decision } from './useDecision';

/** Restores the target that the decision on `groupId` hid. */
export function useRestoreTarget(groupId: string): Decision {
  const { t } = useTranslation('moderation');
  return useDecision({
    listKey: moderationKeys.hiddenItems,
    itemId: groupId,
    sendRequest: () => api.post('/moderation/reports/{id}/restore', { path: { id: groupId } }),
    successMessage: t('outcomes.restore'),
  });
}
