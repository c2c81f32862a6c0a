import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { saveDraft } from '@/lib/drafts';
import { buildAuthSession, buildCurrentUser } from '@/testing/builders/common';
import { createDeferred } from '@/testing/deferred';
import { failRequest, mockApi, refuseRequest } from '@/testing/mockApi';
import { memoryTokenStorage } from '@/testing/session';

import { restoreSession, startSession } from './lifecycle';
import { enqueueRevocation, sendPendingRevocations, startRevocationRetries } from './revocations';
import { signOut } from './signOut';
import { readPendingRevocations, readStoredTokens } from './storage';
import { getCurrentUser } from './store';

const session = buildAuthSession();
const nextSession = buildAuthSession({
  refreshToken: 'next-refresh',
  user: buildCurrentUser({ id: 'next-user' }),
});

async function signOutOffline() {
  const logout = mockApi.post('/auth/logout', failRequest('network'));
  await signOut();
  await waitFor(() => expect(logout).toHaveBeenCalled());
  return logout;
}

beforeEach(() => startSession(session));

describe('signOut', () => {
  test('revokes the session on the server', async () => {
    const logout = mockApi.post('/auth/logout');

    await signOut();

    await waitFor(() =>
      expect(logout.mock.lastCall?.[0].body).toEqual({ refreshToken: session.refreshToken }),
    );
  });

  test('erases the device without waiting for the server', async () => {
    saveDraft('thread', 'Bonjou');
    mockApi.post('/auth/logout', () => createDeferred<never>().promise);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await readStoredTokens()).toBeNull();
  });

  test('ends the session when the revocation cannot be stored', async () => {
    jest.spyOn(memoryTokenStorage, 'writeTokens').mockRejectedValueOnce(new Error('disk full'));

    await expect(signOut()).rejects.toThrow('disk full');

    expect(getCurrentUser()).toBeNull();
  });
});

describe('a pending revocation', () => {
  test.each([
    ['reconnect', (isOnline: boolean) => onlineManager.setOnline(isOnline)],
    ['foreground', (isFocused: boolean) => focusManager.setFocused(isFocused)],
  ])('is sent on %s', async (_eventName, setAvailable) => {
    setAvailable(false);
    const failedLogout = await signOutOffline();
    const stopRetries = startRevocationRetries();
    await waitFor(() => expect(failedLogout).toHaveBeenCalledTimes(2));
    const logout = mockApi.post('/auth/logout');

    setAvailable(true);

    await waitFor(() => expect(logout).toHaveBeenCalledTimes(1));
    stopRetries();
  });

  test.each([
    ['a success', undefined],
    ['a final refusal', refuseRequest(422, { code: 'validation_failed' })],
  ])('is removed after %s', async (_description, result) => {
    await signOutOffline();
    mockApi.post('/auth/logout', result);

    await sendPendingRevocations();

    expect(await memoryTokenStorage.readTokens('pending-revocations')).toBeNull();
  });

  test.each([
    ['a timeout', failRequest('timeout')],
    ['a server error', failRequest('server')],
    ['a rate limit', refuseRequest(429, { code: 'rate_limited' })],
  ])('is kept after %s', async (_description, failure) => {
    await signOutOffline();
    mockApi.post('/auth/logout', failure);

    await sendPendingRevocations();

    expect(await readPendingRevocations()).toEqual([session.refreshToken]);
  });

  test('is not overwritten by a concurrent one', async () => {
    await Promise.all([enqueueRevocation('first'), enqueueRevocation('second')]);

    expect(await readPendingRevocations()).toEqual(['first', 'second']);
  });

  test('signs nobody in after a restart', async () => {
    await signOutOffline();

    await restoreSession();

    expect(getCurrentUser()).toBeNull();
  });

  test('carries no token of the next user', async () => {
    await signOutOffline();
    await startSession(nextSession);
    const logout = mockApi.post('/auth/logout');

    await sendPendingRevocations();

    expect(logout.mock.lastCall?.[0].body).toEqual({ refreshToken: session.refreshToken });
    expect(logout.mock.lastCall?.[0].headers).not.toHaveProperty('Authorization');
  });

  test('leaves the next user signed in', async () => {
    await signOutOffline();
    await startSession(nextSession);
    mockApi.post('/auth/logout');

    await sendPendingRevocations();

    expect(getCurrentUser()).toEqual(nextSession.user);
    expect(await readStoredTokens()).toMatchObject({ refreshToken: nextSession.refreshToken });
  });
});
