import type { TokenKey, TokenStorage } from '@/services/tokenStorage';

export function getLocalStorageKey(key: TokenKey): string {
  return `dev:${key}`;
}

/** A browser has no keychain, so the preview keeps the tokens in localStorage. */
export const browserTokenStorage: TokenStorage = {
  readTokens: async (key) => localStorage.getItem(getLocalStorageKey(key)),
  writeTokens: async (key, serializedTokens) =>
    localStorage.setItem(getLocalStorageKey(key), serializedTokens),
  clearTokens: async (key) => localStorage.removeItem(getLocalStorageKey(key)),
};
