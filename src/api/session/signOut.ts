import { api } from '../client';
import { clearSession } from './lifecycle';
import { useSessionStore } from './store';

const SIGN_OUT_TIMEOUT_MS = 4_000;

type SignOutTask = () => Promise<unknown>;

const signOutTasks = new Set<SignOutTask>();

/** Registers work that needs the session's token one last time. Returns the unregister function. */
export function registerBeforeSignOut(task: SignOutTask): () => void {
  signOutTasks.add(task);
  return () => {
    signOutTasks.delete(task);
  };
}

function waitUntilSettled(promises: Promise<unknown>[], timeoutMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, timeoutMs);
    void Promise.allSettled(promises).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Revokes the session on the server if it answers in time, and always clears the device. */
export async function signOut(): Promise<void> {
  const taskResults = [...signOutTasks].map((task) => task());
  await waitUntilSettled(taskResults, SIGN_OUT_TIMEOUT_MS);

  const refreshToken = useSessionStore.getState().tokens?.refreshToken;
  if (refreshToken) {
    const revocation = api.post('/auth/logout', { body: { refreshToken } });
    await waitUntilSettled([revocation], SIGN_OUT_TIMEOUT_MS);
  }
  await clearSession();
}
