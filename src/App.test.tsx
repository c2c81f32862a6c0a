import { act, screen, waitFor, type userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Keyboard } from 'react-native';

import { api, clearSession, setCurrentUser } from '@/api';
import { enqueueRevocation } from '@/api/session/revocations';
import { showActionSheet } from '@/components/ui';
import { deleteAccount } from '@/features/account';
import {
  buildAuthSession,
  buildCurrentUser,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
} from '@/testing';
import { buildListing } from '@/testing/builders/listings';
import { createFakeAppleSignIn } from '@/testing/fakeAppleSignIn';
import { createFakeFileStore } from '@/testing/fakeFileStore';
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

type User = ReturnType<typeof userEvent.setup>;

const EMAIL = 'rose@example.com';
const PASSWORD = 'diri ak pwa';
const APPLE_CREDENTIAL = {
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: 'Rose Lamy',
};

async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

async function fillCredentials(user: User, email = EMAIL, password = PASSWORD): Promise<void> {
  await user.paste(screen.getByLabelText('Email'), email);
  await user.paste(screen.getByLabelText('Password'), password);
}

async function submitSignIn(user: User): Promise<void> {
  await pressButton(user, 'Sign in with email');
  await fillCredentials(user);
  await pressButton(user, 'Sign in');
}

async function submitSignUp(email?: string, password?: string): Promise<User> {
  const { user } = await renderApp({ currentUser: null });
  await pressButton(user, 'Create account');
  await fillCredentials(user, email, password);
  await pressButton(user, 'Create account');
  return user;
}

// The tab navigator sets state from a timer, and fake timers advance only inside act().
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sign-up', () => {
  test('sends the normalized address and the accepted terms, then opens onboarding', async () => {
    const signUp = mockApi.post(
      '/auth/signup',
      buildAuthSession({ user: buildCurrentUser({ displayName: '' }) }),
    );

    await submitSignUp(' Rose@Example.com ');

    expect(await screen.findByRole('heading', { name: 'Welcome to Kote Nou' })).toBeVisible();
    expect(signUp.mock.lastCall?.[0].body).toEqual({
      email: EMAIL,
      password: PASSWORD,
      acceptedTerms: true,
    });
  });

  test('a short password gets a message and no request', async () => {
    const signUp = mockApi.post('/auth/signup');

    await submitSignUp(EMAIL, 'kout');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
    expect(signUp).not.toHaveBeenCalled();
  });

  test('a field error from the server is shown', async () => {
    const fieldErrors = [{ field: 'email', message: 'Check this address.' }];
    mockApi.post('/auth/signup', refuseRequest(422, { code: 'validation_failed', fieldErrors }));

    await submitSignUp();

    expect(await screen.findByRole('alert')).toHaveTextContent('Check this address.');
  });

  test('a taken address is shown under its field', async () => {
    mockApi.post('/auth/signup', refuseRequest(409, { code: 'email_taken', message: 'In use.' }));

    await submitSignUp();

    expect(await screen.findByHintText('In use.')).toHaveDisplayValue(EMAIL);
  });

  test('an error under no field dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    mockApi.post('/auth/signup', failRequest('network'));

    await submitSignUp();

    await screen.findByRole('alert');
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('a timeout shows an error and keeps the form', async () => {
    mockApi.post('/auth/signup', failRequest('timeout'));

    await submitSignUp();

    expect(await screen.findByRole('alert')).toHaveTextContent(/too slow/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });

  test('the return key does not submit again while a request is in flight', async () => {
    const signUp = mockApi.post('/auth/signup', () => createDeferred<never>().promise);
    const user = await submitSignUp();

    await user.type(screen.getByLabelText('Password'), '', { submitEditing: true });

    expect(signUp).toHaveBeenCalledTimes(1);
  });
});

describe('sign-in', () => {
  test('sends the credentials, then opens the directory', async () => {
    const signIn = mockApi.post('/auth/login', buildAuthSession());
    const { user } = await renderApp({ currentUser: null });

    await submitSignIn(user);

    expect(await screen.findByRole('tab', { name: 'Directory' })).toBeSelected();
    expect(signIn.mock.lastCall?.[0].body).toEqual({ email: EMAIL, password: PASSWORD });
  });

  test('a refusal shows the server’s message', async () => {
    const message = 'The email or password is wrong.';
    mockApi.post('/auth/login', refuseRequest(401, { code: 'invalid_credentials', message }));
    const { user } = await renderApp({ currentUser: null });

    await submitSignIn(user);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});

describe('password reset', () => {
  async function submitReset(): Promise<void> {
    mockApi.post('/auth/password-reset');
    const { user } = await renderApp({ currentUser: null });
    await pressButton(user, 'Sign in with email');
    await pressButton(user, 'Forgot your password?');
    await user.paste(screen.getByLabelText('Email'), EMAIL);
    await pressButton(user, 'Send code');
    await user.paste(await screen.findByLabelText('Code'), '1804 0101');
    await user.paste(screen.getByLabelText('New password'), PASSWORD);
    await pressButton(user, 'Save password and sign in');
  }

  test('sends the code and the new password, then signs in', async () => {
    const confirmReset = mockApi.post('/auth/password-reset/confirm');
    mockApi.post('/auth/login', buildAuthSession());

    await submitReset();

    expect(await screen.findByRole('tab', { name: 'Directory' })).toBeSelected();
    expect(confirmReset.mock.lastCall?.[0].body).toEqual({
      email: EMAIL,
      code: '18040101',
      password: PASSWORD,
    });
  });

  test('a refused code is shown under its field', async () => {
    const message = 'This code has expired.';
    mockApi.post(
      '/auth/password-reset/confirm',
      refuseRequest(400, { code: 'invalid_code', message }),
    );

    await submitReset();

    expect(await screen.findByHintText(message)).toHaveDisplayValue('1804 0101');
  });

  test('a failed sign-in after the reset returns to sign-in with the address', async () => {
    mockApi.post('/auth/password-reset/confirm');
    mockApi.post('/auth/login', failRequest('timeout'));

    await submitReset();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('Sign in with Apple', () => {
  async function pressAppleButton(appleSignIn = createFakeAppleSignIn(APPLE_CREDENTIAL)) {
    const { user } = await renderApp({ currentUser: null, services: { appleSignIn } });
    await pressButton(user, 'Sign in with Apple');
    return { user, appleSignIn };
  }

  test('sends the nonce that Apple received', async () => {
    const signIn = mockApi.post('/auth/apple', buildAuthSession());

    const { appleSignIn } = await pressAppleButton();

    await screen.findByRole('tab', { name: 'Directory' });
    const nonce = jest.mocked(appleSignIn.requestCredential).mock.lastCall?.[0];
    expect(nonce).toEqual(expect.any(String));
    expect(signIn.mock.lastCall?.[0].body).toMatchObject({ identityToken: 'token', nonce });
  });

  test('a new user’s onboarding starts with the name from Apple', async () => {
    mockApi.post('/auth/apple', buildAuthSession({ user: buildCurrentUser({ displayName: '' }) }));

    await pressAppleButton();

    expect(await screen.findByDisplayValue('Rose Lamy')).toBeVisible();
  });

  test('cancelling Apple’s prompt shows no error', async () => {
    await pressAppleButton(createFakeAppleSignIn(null));

    await screen.findByRole('button', { name: 'Sign in with Apple' });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a refused link offers a password reset', async () => {
    mockApi.post('/auth/apple', refuseRequest(409, { code: 'apple_link_refused' }));
    const { user } = await pressAppleButton();

    await pressButton(user, 'Reset your password');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
  });
});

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
    const { user } = await renderApp({ currentUser: null });

    await submitSignIn(user);

    expect(await screen.findByText(/Your account will not be deleted/)).toBeOnTheScreen();
  });
});

describe('sheets after sign-in', () => {
  test('dismissing the release notes stores lastSeenVersion', async () => {
    const updateAccount = mockApi.patch('/me', buildCurrentUser());
    const { user } = await renderApp({
      currentUser: buildCurrentUser({ lastSeenVersion: '0.9.0' }),
    });

    await pressButton(user, 'Dismiss');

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
    const { user } = await renderApp({
      currentUser: buildCurrentUser({ lastSeenVersion: '0.9.0' }),
    });

    await pressButton(user, 'Dismiss');

    expect(screen.queryByText('What’s new')).toBeNull();
  });

  test('the release notes wait until the account update is done', async () => {
    const currentUser = buildCurrentUser({ lastSeenVersion: null, profileUpdateDone: false });
    mockApi.post('/me/profile-update', { ...currentUser, profileUpdateDone: true });
    const { user } = await renderApp({ currentUser });
    await screen.findByRole('heading', { name: 'Update your account' });
    expect(screen.queryByText('What’s new', { includeHiddenElements: true })).toBeNull();

    await pressButton(user, 'Confirm');

    expect(await screen.findByRole('heading', { name: 'What’s new' })).toBeOnTheScreen();
  });
});

describe('deep links', () => {
  beforeEach(() => {
    mockApi.get('/listings/{id}', ({ path }) => buildListing({ name: `Listing ${path.id}` }));
  });

  test('a link that starts the app opens its listing above the tabs', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('kotenou://listings/7');
    const { user } = await renderApp();
    await screen.findByRole('heading', { name: 'Listing 7' });

    await pressButton(user, 'Back');

    expect(screen.getByRole('tab', { name: 'Directory' })).toBeSelected();
  });

  test('a link received while signed out opens after sign-in', async () => {
    mockApi.post('/auth/login', buildAuthSession());
    const { user } = await renderApp({ currentUser: null });
    await screen.findByRole('button', { name: 'Sign in with email' });
    const handleLink = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
    await act(async () => handleLink?.({ url: 'kotenou://listings/7' }));

    await submitSignIn(user);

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

  async function openMalformedProfile(): Promise<User> {
    const { user } = await renderApp({ currentUser: malformedUser });
    await user.press(await screen.findByRole('tab', { name: 'Profile' }));
    return user;
  }

  test('shows the crash screen above a working tab bar', async () => {
    await openMalformedProfile();

    expect(screen.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Directory' })).toBeVisible();
  });

  test('renders again after Retry', async () => {
    const user = await openMalformedProfile();
    await act(() => setCurrentUser(buildCurrentUser({ displayName: 'Rose' })));

    await pressButton(user, 'Retry');

    expect(screen.getByRole('heading', { name: 'Rose' })).toBeVisible();
  });

  test('has a way back from a stack screen', async () => {
    mockApi.get('/listings/{id}', buildListing({ photos: null as never }));
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('kotenou://listings/7');
    const { user } = await renderApp();
    await screen.findByRole('heading', { name: 'This screen stopped working' });

    await pressButton(user, 'Go back');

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
