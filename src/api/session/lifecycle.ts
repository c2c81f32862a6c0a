import { clearUserData } from '@/lib/userData';

import type { AuthSession, CurrentUser } from '../types';
import {
  clearStoredTokens,
  readStoredTokens,
  readStoredUser,
  writeStoredTokens,
  writeStoredUser,
} from './storage';
import { getCurrentUser, useSessionStore, type SessionNotice } from './store';

/** Restores the session from the device alone, so that the app starts offline. */
export async function restoreSession(): Promise<void> {
  const [tokens, user] = await Promise.all([readStoredTokens(), readStoredUser()]);
  // Tokens alone are no session: the iOS keychain outlives an uninstall.
  if (tokens && user) useSessionStore.setState({ tokens, user });
}

export async function startSession(session: AuthSession): Promise<void> {
  const { accessToken, refreshToken, user, restored } = session;
  const previousUser = await readStoredUser();
  if (previousUser?.id !== user.id) await clearUserData();

  const tokens = { accessToken, refreshToken, receivedAtMs: Date.now() };
  await writeStoredTokens(tokens);
  await writeStoredUser(user);
  useSessionStore.setState({ tokens, user, notice: restored ? 'restored' : null });
}

/** Ends a session that the server refused. Drafts and the outbox stay for the same user. */
export async function expireSession(): Promise<void> {
  useSessionStore.setState({ tokens: null, user: null, notice: 'expired' });
  await clearStoredTokens();
}

/** Ends the session on this device and erases everything that the user left on it. */
export async function clearSession(notice: SessionNotice | null = null): Promise<void> {
  useSessionStore.setState({ tokens: null, user: null, notice });
  await clearStoredTokens();
  await clearUserData();
}

/** Replaces the signed-in user's record. A late response about another user is ignored. */
export function setCurrentUser(user: CurrentUser): void {
  if (getCurrentUser()?.id !== user.id) return;
  useSessionStore.setState({ user });
  void writeStoredUser(user);
}
