import { api } from '../client';
import { clearSession } from './lifecycle';
import { useSessionStore } from './store';

const SIGN_OUT_TIMEOUT_MS = 5_000;

/** Revokes the session, which also removes its device token, and erases the user's data. */
export async function signOut(): Promise<void> {
  const refreshToken = useSessionStore.getState().tokens?.refreshToken;
  if (refreshToken) {
    await api
      .post('/auth/logout', { body: { refreshToken }, timeout: SIGN_OUT_TIMEOUT_MS })
      // An unreachable server must not keep the user signed in on a shared phone.
      .catch(() => undefined);
  }
  await clearSession();
}
