import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from './ConfirmationDialog';

/**
 * Asks before the user leaves a screen with unsaved changes. Call the returned function before
 * navigating away after a save.
 */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      const isConfirmed = await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        destructive: true,
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
