import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { requestDiscardConfirmation } from './requestDiscardConfirmation';

/**
 * Asks before the user leaves a screen with unsaved changes. Call the returned function before
 * navigating away after a save.
 */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isLeavingAllowedRef.current) {
      if (!(await requestDiscardConfirmation())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
