import * as SecureStore from 'expo-secure-store';

import { readStoredTokens, setTokenStorage } from '@/api/session/storage';

import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

describe('secureTokenStorage', () => {
  test('reads the tokens that it wrote', async () => {
    await secureTokenStorage.writeTokens('session-tokens', 'tokens');

    expect(await secureTokenStorage.readTokens('session-tokens')).toBe('tokens');
  });

  test('reads the session that version 1.0.0 stored', async () => {
    const tokens = { accessToken: 'access', refreshToken: 'refresh', receivedAtMs: 1 };
    await SecureStore.setItemAsync('session-tokens', JSON.stringify(tokens));
    setTokenStorage(secureTokenStorage);

    expect(await readStoredTokens()).toEqual(tokens);
  });

  test('restricts the tokens to this device', async () => {
    await secureTokenStorage.writeTokens('session-tokens', 'tokens');

    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('reads null after clearing', async () => {
    await secureTokenStorage.writeTokens('session-tokens', 'tokens');

    await secureTokenStorage.clearTokens('session-tokens');

    expect(await secureTokenStorage.readTokens('session-tokens')).toBeNull();
  });
});
