import type { BrowserContextOptions } from '@playwright/test';

import type { SessionTokens } from '@/api/session/store';

import { getLocalStorageKey } from '../../dev/fakes/tokenStorage';
import { type ApiUser, createSession } from '../../dev/seed/users';

/** Starts a new session for `user`, and returns the storage that the app writes at sign-in. */
export async function createSignedInStorage(
  origin: string,
  { apiUrl, email }: ApiUser,
): Promise<BrowserContextOptions['storageState']> {
  const { accessToken, refreshToken, user } = await createSession(apiUrl, email);
  const tokens: SessionTokens = { accessToken, refreshToken, receivedAtMs: Date.now() };
  const localStorage = [
    { name: getLocalStorageKey('session-tokens'), value: JSON.stringify(tokens) },
    { name: 'user:account', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
