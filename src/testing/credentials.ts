import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './pressButton';

export const EMAIL = 'rose@example.com';
export const PASSWORD = 'diri ak pwa';

export async function fillCredentials(email = EMAIL, password = PASSWORD): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Email'), email);
  await fireEvent.changeText(screen.getByLabelText('Password'), password);
}

/** Signs in from the Welcome screen. */
export async function submitSignIn(): Promise<void> {
  await pressButton('Sign in with email');
  await fillCredentials();
  await pressButton('Sign in');
}
