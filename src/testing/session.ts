import { useSessionStore } from '@/api/session/store';
import type { CurrentUser } from '@/api/types';
import type { TokenKey, TokenStorage } from '@/services/tokenStorage';

import { buildAuthSession, buildCurrentUser } from './builders/common';

const storedTokens = new Map<TokenKey, string>();

export const memoryTokenStorage: TokenStorage = {
  readTokens: async (key) => storedTokens.get(key) ?? null,
  writeTokens: async (key, serializedTokens) => void storedTokens.set(key, serializedTokens),
  clearTokens: async (key) => void storedTokens.delete(key),
};

export function resetTokenStorage(): void {
  storedTokens.clear();
}

/** Puts `user` in the session store, in memory only. */
export function signInUser(user: CurrentUser = buildCurrentUser()): void {
  const { accessToken, refreshToken } = buildAuthSession();
  useSessionStore.setState({
    user,
    tokens: { accessToken, refreshToken, receivedAtMs: Date.now() },
  });
}
