import { useEffect } from 'react';

import { useIsOnline } from '@/api';

import type { AccountChanges } from '../api/updateAccount';
import { useUpdateAccount } from './useUpdateAccount';

/**
 * Saves a value that is already in effect on the device, unless it is null. A failure is silent:
 * the save is repeated on reconnect and at the next start.
 */
export function useAccountFieldSync<Field extends 'language' | 'lastSeenVersion'>(
  field: Field,
  unsavedValue: NonNullable<AccountChanges[Field]> | null,
): void {
  const isOnline = useIsOnline();
  const { mutate } = useUpdateAccount();

  useEffect(() => {
    if (isOnline && unsavedValue !== null) mutate({ [field]: unsavedValue });
  }, [field, unsavedValue, isOnline, mutate]);
}
