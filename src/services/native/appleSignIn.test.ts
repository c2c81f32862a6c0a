import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';

import { nativeAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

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
