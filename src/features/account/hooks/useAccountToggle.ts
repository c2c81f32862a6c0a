import { getErrorMessage, useCurrentUser } from '@/api';
import { showToast } from '@/components/ui';

import { useUpdateAccount } from './useUpdateAccount';

interface AccountToggle {
  value: boolean;
  setValue: (value: boolean) => void;
}

/** An account switch that moves at once, and moves back with a message if the save fails. */
export function useAccountToggle(field: 'chatVisible' | 'inviteGateOn' | 'soundOn'): AccountToggle {
  const user = useCurrentUser();
  const { mutateAsync, isPending, variables } = useUpdateAccount();
  const pendingValue = isPending ? variables[field] : undefined;

  function setValue(value: boolean): void {
    mutateAsync({ [field]: value }).catch((error: unknown) =>
      showToast({ tone: 'error', message: getErrorMessage(error) }),
    );
  }

  return { value: pendingValue ?? user[field], setValue };
}
