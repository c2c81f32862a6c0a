import { api, setCurrentUser, startSession, type RequestBody } from '@/api';

type Credentials = RequestBody<'post', '/auth/login'>;

/** The screen that calls this shows `TermsNotice`. */
export async function signUp(credentials: Credentials): Promise<void> {
  const body = { ...credentials, acceptedTerms: true };
  await startSession(await api.post('/auth/signup', { body }));
}

export async function signIn(body: Credentials): Promise<void> {
  await startSession(await api.post('/auth/login', { body }));
}

export async function requestPasswordReset(email: string): Promise<void> {
  await api.post('/auth/password-reset', { body: { email } });
}

export async function resetPassword(
  body: RequestBody<'post', '/auth/password-reset/confirm'>,
): Promise<void> {
  await api.post('/auth/password-reset/confirm', { body });
}

export async function changePassword(body: RequestBody<'put', '/me/password'>): Promise<void> {
  await api.put('/me/password', { body });
}

export async function requestEmailConfirmation(): Promise<void> {
  await api.post('/me/email-confirmation');
}

export async function confirmEmail(code: string): Promise<void> {
  setCurrentUser(await api.post('/me/email-confirmation/confirm', { body: { code } }));
}
