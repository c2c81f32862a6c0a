import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';

import { nativeAppleSignIn } from './appleSignIn';
import { secureTokenStorage } from './tokenStorage';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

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
    await secureTokenStorage.writeTokens('tokens');

    expect(await secureTokenStorage.readTokens()).toBe('tokens');
  });

  test('restricts the tokens to this device', async () => {
    await secureTokenStorage.writeTokens('tokens');

    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test('reads null after clearing', async () => {
    await secureTokenStorage.writeTokens('tokens');

    await secureTokenStorage.clearTokens();

    expect(await secureTokenStorage.readTokens()).toBeNull();
  });
});

describe('nativeAppleSignIn', () => {
  const tokens = { identityToken: 'token', authorizationCode: 'code' };

  function mockCredential(fullName: object | null): void {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({ ...tokens, fullName } as AppleAuthenticationCredential);
  }

  function mockFailure(code: string): void {
    jest.mocked(signInAsync).mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('passes the nonce to Apple', async () => {
    mockCredential(null);

    await nativeAppleSignIn.requestCredential('nonce-1');

    expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'nonce-1' }));
  });

  test.each([
    [{ givenName: 'Rose', familyName: 'Lamy' }, 'Rose Lamy'],
    [{ givenName: null, familyName: null }, null],
  ])('converts the name %j to %j', async (fullName, expectedName) => {
    mockCredential(fullName);

    expect(await nativeAppleSignIn.requestCredential('nonce')).toEqual({
      ...tokens,
      fullName: expectedName,
    });
  });

  test('resolves to null when the user cancels', async () => {
    mockFailure('ERR_REQUEST_CANCELED');

    expect(await nativeAppleSignIn.requestCredential('nonce')).toBeNull();
  });

  test('rejects on any other failure', async () => {
    mockFailure('ERR_REQUEST_FAILED');

    await expect(nativeAppleSignIn.requestCredential('nonce')).rejects.toThrow(
      'ERR_REQUEST_FAILED',
    );
  });
});
