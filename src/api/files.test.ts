import { renderHook, waitFor } from '@testing-library/react-native';

import { buildAuthSession } from '@/testing/builders/common';
import { mockApi } from '@/testing/mockApi';
import { signInUser } from '@/testing/session';

import { usePrivateFileSource } from './files';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

test('a recycled private image gets a new token when the first one has expired', async () => {
  jest.useFakeTimers();
  signInUser();
  mockApi.post('/auth/refresh', { ...buildAuthSession(), accessToken: 'refreshed-token' });
  const { result, rerender } = await renderHook(usePrivateFileSource, {
    initialProps: '/files/first',
  });

  jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
  await rerender('/files/second');

  await waitFor(() =>
    expect(result.current.headers).toEqual({ Authorization: 'Bearer refreshed-token' }),
  );
});
