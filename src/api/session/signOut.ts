import { clearSession } from './lifecycle';
import { enqueueRevocation, sendPendingRevocations } from './revocations';
import { useSessionStore } from './store';

/**
 * Erases the user's data without waiting for the network. The server's session, and with it the
 * device token, is revoked as soon as the server can be reached.
 */
export async function signOut(): Promise<void> {
  const refreshToken = useSessionStore.getState().tokens?.refreshToken;
  try {
    if (refreshToken) await enqueueRevocation(refreshToken);
  } finally {
    // A storage failure must not keep the user signed in on a shared phone.
    await clearSession();
  }
  void sendPendingRevocations();
}
