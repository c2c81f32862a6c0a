import type { AuthSession, RequestBody, ResponseBody } from '@/api/types';

import { version } from '../../package.json';
import { type ApiClient, createApiClient, readBody } from './apiClient';
import { type MemberKey, TEST_PASSWORD } from './members';

type Locality = ResponseBody<'get', '/geocode'>['items'][number];

export type Profile = RequestBody<'patch', '/me'>;

export type UserDefinition = Profile & {
  email: string;
  displayName: string;
  /** A GET /geocode query whose first result becomes the home city. */
  homeCity?: string;
};

/** A signed-in user, with a client that sends the user's access token. */
export interface ApiUser {
  id: string;
  email: string;
  password: string;
  displayName: string;
  accessToken: string;
  apiUrl: string;
  api: ApiClient;
}

export type SeedUsers = Record<MemberKey, ApiUser>;

function buildApiUser(apiUrl: string, { accessToken, user }: AuthSession): ApiUser {
  const { id, email, displayName } = user;
  const api = createApiClient(apiUrl, accessToken);
  return { id, email, password: TEST_PASSWORD, displayName, accessToken, apiUrl, api };
}

export async function findLocality({ api }: ApiUser, query: string): Promise<Locality> {
  const { items } = await readBody(api.GET('/geocode', { params: { query: { q: query } } }));
  if (!items[0]) throw new Error(`GET /geocode returned no locality for "${query}".`);
  return items[0];
}

/** Signs a user up with TEST_PASSWORD, completes onboarding and dismisses the release notes. */
export async function createUser(
  apiUrl: string,
  { email, homeCity, ...profile }: UserDefinition,
): Promise<ApiUser> {
  const body = { email, password: TEST_PASSWORD, acceptedTerms: true };
  const session = await readBody(createApiClient(apiUrl).POST('/auth/signup', { body }));
  const user = buildApiUser(apiUrl, session);

  const homeLocality = homeCity ? await findLocality(user, homeCity) : undefined;
  await user.api.PATCH('/me', {
    body: { homeLocalityId: homeLocality?.localityId, lastSeenVersion: version, ...profile },
  });
  return { ...user, displayName: profile.displayName };
}

export function createSession(apiUrl: string, email: string): Promise<AuthSession> {
  const body = { email, password: TEST_PASSWORD };
  return readBody(createApiClient(apiUrl).POST('/auth/login', { body }));
}

export async function signInUser(apiUrl: string, email: string): Promise<ApiUser> {
  return buildApiUser(apiUrl, await createSession(apiUrl, email));
}
