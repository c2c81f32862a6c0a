import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CurrentUser } from '@/api';

import { updateAccount, type AccountChanges } from '../api/updateAccount';

export function useUpdateAccount(): UseMutationResult<CurrentUser, Error, AccountChanges> {
  // One scope runs the updates in order, so that the last change wins.
  return useMutation({ mutationFn: updateAccount, scope: { id: 'account' } });
}
