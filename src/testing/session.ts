import { useSessionStore } from '@/api/session/store';
import type { CurrentUser } from '@/api/types';
import type { TokenStorage } from '@/services/tokenStorage';

import { buildAuthSession, buildCurrentUser } from './builders/common';

let storedTokens: string | null = null;

export const memoryTokenStorage: TokenStorage = {
  readTokens: async () => storedTokens,
  writeTokens: async (serializedTokens) => {
    storedTokens = serializedTokens;
  },
  clearTokens: async () => {
    storedTokens = null;
  },
};

/** Puts `user` in the session store, in memory only. */
export function signInUser(user: CurrentUser = buildCurrentUser()): void {
  const { accessToken, refreshToken } = buildAuthSession();
  useSessionStore.setState({
    user,
    tokens: { accessToken, refreshToken, receivedAtMs: Date.now() },
  });
}
