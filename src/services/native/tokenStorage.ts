import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

// "This device only" keeps the tokens out of backups restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  readTokens: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeTokens: (key, serializedTokens) => SecureStore.setItemAsync(key, serializedTokens, OPTIONS),
  clearTokens: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
