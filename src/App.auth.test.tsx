import { screen, type userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import {
  buildAuthSession,
  buildCurrentUser,
  createDeferred,
  failRequest,
  mockApi,
  refuseRequest,
} from '@/testing';
import { EMAIL, fillCredentials, PASSWORD, submitSignIn } from '@/testing/credentials';
import { createFakeAppleSignIn } from '@/testing/fakeAppleSignIn';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

type User = ReturnType<typeof userEvent.setup>;

const APPLE_CREDENTIAL = {
  identityToken: 'token',
  authorizationCode: 'code',
  fullName: 'Rose Lamy',
};

async function submitSignUp(email?: string, password?: string): Promise<User> {
  const { user } = await renderApp({ currentUser: null });
  await pressButton('Create account');
  await fillCredentials(email, password);
  await pressButton('Create account');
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
    await renderApp({ currentUser: null });

    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Directory' })).toBeSelected();
    expect(signIn.mock.lastCall?.[0].body).toEqual({ email: EMAIL, password: PASSWORD });
  });

  test('a refusal shows the server’s message', async () => {
    const message = 'The email or password is wrong.';
    mockApi.post('/auth/login', refuseRequest(401, { code: 'invalid_credentials', message }));
    await renderApp({ currentUser: null });

    await submitSignIn();

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });
});

describe('password reset', () => {
  async function submitReset(): Promise<void> {
    mockApi.post('/auth/password-reset');
    const { user } = await renderApp({ currentUser: null });
    await pressButton('Sign in with email');
    await pressButton('Forgot your password?');
    await user.paste(screen.getByLabelText('Email'), EMAIL);
    await pressButton('Send code');
    await user.paste(await screen.findByLabelText('Code'), '1804 0101');
    await user.paste(screen.getByLabelText('New password'), PASSWORD);
    await pressButton('Save password and sign in');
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
    await renderApp({ currentUser: null, services: { appleSignIn } });
    await pressButton('Sign in with Apple');
    return { appleSignIn };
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
    await pressAppleButton();

    await pressButton('Reset your password');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeVisible();
  });
});
