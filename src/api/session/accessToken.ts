import { ApiError, hasErrorCode } from '../errors';
import { sendRequest } from '../http';
import type { ApiPath, RequestBody, ResponseBody } from '../types';
import { expireSession } from './lifecycle';
import { writeStoredTokens } from './storage';
import { useSessionStore, type SessionTokens } from './store';

const REFRESH_PATH = '/auth/refresh' satisfies ApiPath<'post'>;

// One minute less than the server's access token lifetime.
const MAX_ACCESS_TOKEN_AGE_MS = 14 * 60_000;

/** In-flight refresh requests, by the refresh token that they present. */
const pendingRefreshes = new Map<string, Promise<string>>();

function getTokens(): SessionTokens {
  const { tokens } = useSessionStore.getState();
  if (!tokens) throw new ApiError('canceled');
  return tokens;
}

function isCurrentRefreshToken(refreshToken: string): boolean {
  return useSessionStore.getState().tokens?.refreshToken === refreshToken;
}

async function rotateTokens(refreshToken: string): Promise<string> {
  try {
    const response = await sendRequest<ResponseBody<'post', typeof REFRESH_PATH>>({
      method: 'post',
      url: REFRESH_PATH,
      data: { refreshToken } satisfies RequestBody<'post', typeof REFRESH_PATH>,
    });
    if (!isCurrentRefreshToken(refreshToken)) throw new ApiError('canceled');

    const tokens = {
      accessToken: response.accessToken,
      refreshToken: response.refreshToken,
      receivedAtMs: Date.now(),
    };
    // Using the new token voids the stored one, so it is stored before any request can use it.
    await writeStoredTokens(tokens);
    if (isCurrentRefreshToken(refreshToken)) useSessionStore.setState({ tokens });
    return tokens.accessToken;
  } catch (error) {
    if (hasErrorCode(error, 'unauthenticated') && isCurrentRefreshToken(refreshToken))
      await expireSession();
    throw error;
  }
}

/** Refreshes once for all concurrent callers. Only a refused refresh ends the session. */
function refreshAccessToken(): Promise<string> {
  const { refreshToken } = getTokens();
  let refresh = pendingRefreshes.get(refreshToken);
  if (!refresh) {
    refresh = rotateTokens(refreshToken).finally(() => pendingRefreshes.delete(refreshToken));
    pendingRefreshes.set(refreshToken, refresh);
  }
  return refresh;
}

/** Returns the access token, refreshed first if it is near expiry or equals `rejectedToken`. */
export async function getValidAccessToken(rejectedToken?: string): Promise<string> {
  const { accessToken, receivedAtMs } = getTokens();
  const isUsable =
    accessToken !== rejectedToken && Date.now() - receivedAtMs < MAX_ACCESS_TOKEN_AGE_MS;
  return isUsable ? accessToken : refreshAccessToken();
}
