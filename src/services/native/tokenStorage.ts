import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const STORAGE_KEY = 'session-tokens';

// "This device only" keeps the tokens out of backups restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readTokens: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeTokens: (serializedTokens) =>
    SecureStore.setItemAsync(STORAGE_KEY, serializedTokens, OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
