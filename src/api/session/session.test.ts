import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDraft, saveDraft } from '@/lib/drafts';
import { buildAuthSession, buildCurrentUser } from '@/testing/builders/common';
import { createDeferred } from '@/testing/deferred';
import { failRequest, mockApi, refuseRequest } from '@/testing/mockApi';
import { memoryTokenStorage } from '@/testing/session';

import {
  api,
  getCurrentUser,
  queryClient,
  restoreSession,
  signOut,
  startSession,
  useSessionStore,
} from '../index';
import { writeStoredTokens } from './storage';

const UNAUTHENTICATED = refuseRequest(401, { code: 'unauthenticated' });
const session = buildAuthSession();
const rotatedSession = buildAuthSession({ accessToken: 'access-2', refreshToken: 'refresh-2' });
const otherSession = buildAuthSession({
  accessToken: 'other-access',
  refreshToken: 'other-refresh',
  user: buildCurrentUser({ id: 'other-user' }),
});

/** Makes GET /me accept only the rotated access token. */
function mockExpiredAccessToken() {
  return mockApi.get('/me', ({ headers }) =>
    headers.Authorization === 'Bearer access-2' ? session.user : UNAUTHENTICATED,
  );
}

async function refuseSession(): Promise<void> {
  mockExpiredAccessToken();
  mockApi.post('/auth/refresh', UNAUTHENTICATED);
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
}

async function restartWithOldTokens(): Promise<void> {
  await writeStoredTokens({ accessToken: 'access-1', refreshToken: 'refresh-1', receivedAtMs: 0 });
  useSessionStore.setState(useSessionStore.getInitialState());
  await restoreSession();
}

beforeEach(() => startSession(session));

describe('token refresh', () => {
  test('concurrent 401 responses share one refresh, and every request succeeds', async () => {
    mockExpiredAccessToken();
    const refresh = mockApi.post('/auth/refresh', rotatedSession);

    const users = await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

    expect(users).toEqual([session.user, session.user, session.user]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('a 401 that arrives after the refresh reuses the new token', async () => {
    const lateResponse = createDeferred<typeof UNAUTHENTICATED>();
    mockExpiredAccessToken().mockReturnValueOnce(lateResponse.promise);
    const refresh = mockApi.post('/auth/refresh', rotatedSession);
    const lateRequest = api.get('/me');
    await api.get('/me');

    lateResponse.resolve(UNAUTHENTICATED);
    await lateRequest;

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('the rotated refresh token is stored', async () => {
    mockExpiredAccessToken();
    mockApi.post('/auth/refresh', rotatedSession);

    await api.get('/me');

    expect(await memoryTokenStorage.readTokens('session-tokens')).toContain('refresh-2');
  });

  test('an access token past its lifetime is refreshed before it is sent', async () => {
    await restartWithOldTokens();
    const getAccount = mockExpiredAccessToken();
    mockApi.post('/auth/refresh', rotatedSession);

    await api.get('/me');

    expect(getAccount).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a timeout', failRequest('timeout')],
    ['a network error', failRequest('network')],
    ['a server error', failRequest('server')],
    ['a rate limit', refuseRequest(429, { code: 'rate_limited' })],
  ])('%s during the refresh keeps the session', async (_description, failure) => {
    mockExpiredAccessToken();
    mockApi.post('/auth/refresh', failure);

    await expect(api.get('/me')).rejects.toMatchObject({ isRetryable: true });

    expect(getCurrentUser()).toEqual(session.user);
  });

  test('a refused refresh ends the session', async () => {
    await refuseSession();

    expect(getCurrentUser()).toBeNull();
    expect(await memoryTokenStorage.readTokens('session-tokens')).toBeNull();
  });

  test('a refresh that finishes after sign-out stores no token', async () => {
    const response = createDeferred<typeof rotatedSession>();
    mockApi.post('/auth/refresh', () => response.promise);
    await restartWithOldTokens();
    const request = api.get('/me');
    await signOut();

    response.resolve(rotatedSession);

    await expect(request).rejects.toMatchObject({ kind: 'canceled' });
    expect(await memoryTokenStorage.readTokens('session-tokens')).toBeNull();
  });
});

describe('restoreSession', () => {
  test('restores the user offline with an expired access token', async () => {
    mockApi.post('/auth/refresh', failRequest('network'));

    await restartWithOldTokens();

    expect(getCurrentUser()).toEqual(session.user);
  });

  test('ignores tokens that outlived an uninstall', async () => {
    await AsyncStorage.clear();

    await restartWithOldTokens();

    expect(getCurrentUser()).toBeNull();
  });
});

describe('user data', () => {
  test('drafts survive an expired session for the same user', async () => {
    saveDraft('thread', 'Bonjou');
    await refuseSession();

    await startSession(session);

    expect(getDraft('thread')).toBe('Bonjou');
  });

  test('drafts and caches are cleared when a different user signs in', async () => {
    saveDraft('thread', 'Bonjou');
    queryClient.setQueryData(['favorites'], ['Ti Chodyè']);
    await refuseSession();

    await startSession(otherSession);

    expect(getDraft('thread')).toBeUndefined();
    expect(queryClient.getQueryData(['favorites'])).toBeUndefined();
  });

  test('a request of the previous user is not repeated with the next user’s token', async () => {
    const response = createDeferred<typeof UNAUTHENTICATED>();
    const getAccount = mockApi.get('/me', () => response.promise);
    const request = api.get('/me');
    await startSession(otherSession);

    response.resolve(UNAUTHENTICATED);

    await expect(request).rejects.toMatchObject({ kind: 'canceled' });
    expect(getAccount).toHaveBeenCalledTimes(1);
  });
});
