import { create, type AxiosRequestConfig } from 'axios';

import { getLanguage } from '@/i18n';

import { convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

/** Omits empty values and joins arrays with commas, as the server parses them. */
function serializeQuery(query: Record<string, unknown>): string {
  return Object.entries(query)
    .map(([name, value]) => ({ name, text: [value].flat().join(',') }))
    .filter(({ text }) => text !== '')
    .map(({ name, text }) => `${name}=${encodeURIComponent(text)}`)
    .join('&');
}

export const httpClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: serializeQuery,
  transitional: { clarifyTimeoutError: true },
});

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
}

/** The server's base address, without a trailing slash. It may include a path prefix. */
export function getApiUrl(): string {
  const { baseURL } = httpClient.defaults;
  if (!baseURL) throw new Error('getApiUrl was called before setApiUrl');
  return baseURL;
}

/** Sends one request, without session handling. Rejects with an `ApiError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  try {
    const headers = { 'Accept-Language': getLanguage(), ...config.headers };
    const response = await httpClient.request<Body>({ ...config, headers });
    return response.data;
  } catch (error) {
    throw convertToApiError(error);
  }
}

export function createAuthorizationHeaders(accessToken: string): { Authorization: string } {
  return { Authorization: `Bearer ${accessToken}` };
}
