import { api, clearSession } from '@/api';

/** How long after a deletion a sign-in restores the account. */
export const RESTORATION_PERIOD_DAYS = 30;

export async function deleteAccount(): Promise<void> {
  await api.delete('/me');
  await clearSession('deleted');
}
