import { AxiosError } from 'axios';

import { i18n } from '@/i18n';
import { buildAuthSession, buildCurrentUser } from '@/testing/builders/common';
import { failRequest, mockApi, refuseRequest, TEST_API_URL } from '@/testing/mockApi';
import { signInUser } from '@/testing/session';

import { httpClient } from './http';
import { api, getErrorMessage, resolveFileUrl } from './index';

const credentials = { email: 'rose@example.com', password: 'diri ak pwa' };

beforeEach(() => signInUser());

test('a request carries the active language', async () => {
  const getAccount = mockApi.get('/me', buildCurrentUser());
  await i18n.changeLanguage('ht');

  await api.get('/me');

  expect(getAccount.mock.calls[0]?.[0].headers['Accept-Language']).toBe('ht');
});

test('a request to /auth carries no bearer token', async () => {
  const login = mockApi.post('/auth/login', buildAuthSession());

  await api.post('/auth/login', { body: credentials });

  expect(login.mock.calls[0]?.[0].headers).not.toHaveProperty('Authorization');
});

test.each([
  [{ category: ['salon', 'shop'] }, '?category=salon%2Cshop'],
  [{ q: '50% & kwafè' }, '?q=50%25%20%26%20kwaf%C3%A8'],
  [{ q: '', ids: [], city: null, cursor: undefined, limit: 0 }, '?limit=0'],
])('the query %j is serialized as %s', (params, expectedQuery) => {
  expect(httpClient.getUri({ url: '/listings', params })).toBe(
    `${TEST_API_URL}/listings${expectedQuery}`,
  );
});

test.each([
  [
    'a refusal',
    refuseRequest(403, { code: 'forbidden', message: 'Ou pa gen dwa.' }),
    'Ou pa gen dwa.',
  ],
  ['a timeout', failRequest('timeout'), 'The connection is too slow.'],
  ['a network error', failRequest('network'), 'We can’t reach Kote Nou.'],
  ['a server error', failRequest('server'), 'Something went wrong.'],
])('getErrorMessage explains %s', async (_description, failure, expectedText) => {
  mockApi.get('/me', failure);

  expect(await api.get('/me').catch(getErrorMessage)).toContain(expectedText);
});

test('a network error that carries the timeout message of Android is a timeout', async () => {
  const request = { responseText: 'timeout' };
  mockApi.get('/me', () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, undefined, request);
  });

  await expect(api.get('/me')).rejects.toMatchObject({ kind: 'timeout' });
});

test.each([
  ['/files/7/thumbnail', `${TEST_API_URL}/files/7/thumbnail`],
  ['file:///cache/photo.jpg', 'file:///cache/photo.jpg'],
])('resolveFileUrl resolves %s to %s', (path, expectedUrl) => {
  expect(resolveFileUrl(path)).toBe(expectedUrl);
});
