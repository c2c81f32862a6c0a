import { i18n } from '@/i18n';

import { requestConfirmation } from './ConfirmationDialog';

export function requestDiscardConfirmation(
  title: string = i18n.t('discard.title'),
): Promise<boolean> {
  return requestConfirmation({
    title,
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });
}
