import { getErrorMessage } from '@/api';

import { requestConfirmation } from './ConfirmationDialog';
import { showToast } from './Toast';

/** Runs `action` once the user confirms, and shows its failure. Resolves to whether it succeeded. */
export async function confirmAndRun(
  options: Parameters<typeof requestConfirmation>[0],
  action: () => Promise<unknown>,
): Promise<boolean> {
  try {
    return await requestConfirmation(options, action);
  } catch (error) {
    showToast({ tone: 'error', message: getErrorMessage(error) });
    return false;
  }
}
