import type { AxiosRequestConfig } from 'axios';

import { ApiError, hasErrorCode } from '../errors';
import { createAuthorizationHeaders, sendRequest } from '../http';
import { getValidAccessToken } from './accessToken';
import { setCurrentUser } from './lifecycle';
import { getCurrentUser } from './store';

function markUserSuspended(): void {
  const user = getCurrentUser();
  if (user) setCurrentUser({ ...user, status: 'suspended' });
}

/** Sends a request with the bearer token, and once more with a refreshed token after a 401. */
export async function sendAuthorizedRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const userId = getCurrentUser()?.id;

  // A request that outlives its session must neither act as the next user nor fill their caches.
  function assertSameUser(): void {
    if (getCurrentUser()?.id !== userId) throw new ApiError('canceled');
  }

  async function sendWithToken(accessToken: string): Promise<Body> {
    const headers = { ...config.headers, ...createAuthorizationHeaders(accessToken) };
    const body = await sendRequest<Body>({ ...config, headers });
    assertSameUser();
    return body;
  }

  const accessToken = await getValidAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    assertSameUser();
    if (hasErrorCode(error, 'account_suspended')) markUserSuspended();
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
    return sendWithToken(await getValidAccessToken(accessToken));
  }
}
