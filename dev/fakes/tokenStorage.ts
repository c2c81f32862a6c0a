import type { TokenStorage } from '@/services/tokenStorage';

export const TOKEN_STORAGE_KEY = 'dev:tokens';

/** A browser has no keychain, so the preview keeps the tokens in localStorage. */
export const browserTokenStorage: TokenStorage = {
  readTokens: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  writeTokens: async (serializedTokens) =>
    localStorage.setItem(TOKEN_STORAGE_KEY, serializedTokens),
  clearTokens: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
