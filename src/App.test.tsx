import { act, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { api, clearSession, setCurrentUser } from '@/api';
import { enqueueRevocation } from '@/api/session/revocations';
import { showActionSheet } from '@/components/ui';
import { deleteAccount } from '@/features/account';
import { buildAuthSession, buildCurrentUser, failRequest, mockApi, refuseRequest } from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { submitSignIn } from '@/testing/credentials';
import { createFakeFileStore } from '@/testing/fakeFileStore';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';

import { createFakePushService } from '../dev/fakes/push';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('@/lib/appVersion', () => ({
  ...jest.requireActual('@/lib/appVersion'),
  getAppVersion: () => '1.0.0',
}));

// The tab navigator sets state from a timer, and fake timers advance only inside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sessions', () => {
  test('a revoked session returns to Welcome with an explanation', async () => {
    mockApi.get('/me', refuseRequest(401, { code: 'unauthenticated' }));
    mockApi.post('/auth/refresh', refuseRequest(401, { code: 'unauthenticated' }));

    await renderApp();

    expect(await screen.findByText(/You were signed out/)).toBeVisible();
  });

  test('a suspension replaces the tabs with the notice on the next request', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Directory' });
    mockApi.get('/favorites', refuseRequest(403, { code: 'account_suspended' }));

    await act(() => expect(api.get('/favorites')).rejects.toThrow());

    expect(screen.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('a sign-out that was made offline is finished at the next start', async () => {
    await enqueueRevocation('previous-refresh');
    const logout = mockApi.post('/auth/logout');

    await renderApp({ currentUser: null });

    await screen.findByRole('button', { name: 'Create account' });
    expect(logout.mock.lastCall?.[0].body).toEqual({ refreshToken: 'previous-refresh' });
  });

  test('a deleted account returns to Welcome with the way to restore it', async () => {
    mockApi.delete('/me');
    await renderApp();
    await screen.findByRole('tab', { name: 'Directory' });

    await act(deleteAccount);

    expect(screen.getByText(/sign in within 30 days/)).toBeVisible();
  });

  test('a sign-in that restores the account says so', async () => {
    mockApi.post('/auth/login', buildAuthSession({ restored: true }));
    await renderApp({ currentUser: null });

    await submitSignIn();

    expect(await screen.findByText(/Your account will not be deleted/)).toBeOnTheScreen();
  });
});

describe('sheets after sign-in', () => {
  test('dismissing the release notes stores lastSeenVersion', async () => {
    const updateAccount = mockApi.patch('/me', buildCurrentUser());
    await renderApp({
      currentUser: buildCurrentUser({ lastSeenVersion: '0.9.0' }),
    });

    await pressButton('Dismiss');

    await waitFor(() =>
      expect(updateAccount.mock.lastCall?.[0].body).toEqual({ lastSeenVersion: '1.0.0' }),
    );
  });

  test('the sections of the release notes are headings', async () => {
    await renderApp({ currentUser: buildCurrentUser({ lastSeenVersion: '0.9.0' }) });

    await screen.findByRole('heading', { name: 'What’s new' });
    expect(screen.getAllByRole('heading').length).toBeGreaterThan(1);
  });

  test('the release notes close when the server is unreachable', async () => {
    mockApi.patch('/me', failRequest('network'));
    await renderApp({
      currentUser: buildCurrentUser({ lastSeenVersion: '0.9.0' }),
    });

    await pressButton('Dismiss');

    expect(screen.queryByText('What’s new')).toBeNull();
  });

  test('the release notes wait until the account update is done', async () => {
    const currentUser = buildCurrentUser({ lastSeenVersion: null, profileUpdateDone: false });
    mockApi.post('/me/profile-update', { ...currentUser, profileUpdateDone: true });
    await renderApp({ currentUser });
    await screen.findByRole('heading', { name: 'Update your account' });
    expect(screen.queryByText('What’s new', { includeHiddenElements: true })).toBeNull();

    await pressButton('Confirm');

    expect(await screen.findByRole('heading', { name: 'What’s new' })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  beforeEach(() => {
    mockApi.get('/listings/{id}', ({ path }) => buildListing({ name: `Listing ${path.id}` }));
  });

  test('a link that starts the app opens its listing above the tabs', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('kotenou://listings/7');
    await renderApp();
    await screen.findByRole('heading', { name: 'Listing 7' });

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Directory' })).toBeSelected();
  });

  test('a link received while signed out opens after sign-in', async () => {
    mockApi.post('/auth/login', buildAuthSession());
    await renderApp({ currentUser: null });
    await screen.findByRole('button', { name: 'Sign in with email' });
    const handleLink = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
    await act(async () => handleLink?.({ url: 'kotenou://listings/7' }));

    await submitSignIn();

    expect(await screen.findByRole('heading', { name: 'Listing 7' })).toBeVisible();
  });
});

describe('a screen that throws while rendering', () => {
  const malformedUser = buildCurrentUser({ displayName: 7 as never });
  let logError: jest.SpyInstance;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    logError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => logError.mockRestore());

  async function openMalformedProfile(): Promise<void> {
    const { user } = await renderApp({ currentUser: malformedUser });
    await user.press(await screen.findByRole('tab', { name: 'Profile' }));
  }

  test('shows the crash screen above a working tab bar', async () => {
    await openMalformedProfile();

    expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Directory' })).toBeVisible();
  });

  test('renders again after Retry', async () => {
    await openMalformedProfile();
    await act(() => setCurrentUser(buildCurrentUser({ displayName: 'Rose' })));

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Rose' })).toBeVisible();
  });

  test('has a way back from a stack screen', async () => {
    mockApi.get('/listings/{id}', buildListing({ photos: null as never }));
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('kotenou://listings/7');
    await renderApp();
    await screen.findByRole('heading', { name: 'This screen stopped working' });

    await pressButton('Go back');

    expect(screen.getByRole('tab', { name: 'Directory' })).toBeSelected();
  });

  test('shows the crash screen for an overlay too', async () => {
    await renderApp();
    await screen.findByRole('tab', { name: 'Directory' });

    await act(() => showActionSheet({ actions: null as never }));

    expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
  });
});

test('the tab bar stays the native parent of its tabs', async () => {
  await renderApp();

  const tab = await screen.findByRole('tab', { name: 'Directory' });

  expect(tab.parent).toHaveProp('collapsable', false);
});

test('ending the session erases the saved files and the notifications', async () => {
  const services = { fileStore: createFakeFileStore(), push: createFakePushService() };
  await services.fileStore.saveFile('file:///cache/photo.jpg');
  services.push.emitNotification({ conversationId: 'chat', title: '', body: '', hasSound: false });
  await renderApp({ services });
  await screen.findByRole('tab', { name: 'Directory' });

  await act(() => clearSession());

  expect([...services.fileStore.fileNames, ...services.push.notifications]).toEqual([]);
});
