import type { Page } from '@playwright/test';

import { openTab } from './openTab';
import type { TestBackend } from './TestBackend';
import type { Translate } from './translator';

interface Credentials {
  email: string;
  password: string;
}

const MAILED_CODE_PATTERN = /\d{4} \d{4}/;

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function fillCredentials(
  page: Page,
  t: Translate,
  { email, password }: Credentials,
): Promise<void> {
  await fillField(page, t('auth:fields.email'), email);
  await fillField(page, t('auth:fields.password'), password);
}

/** Submits the sign-in form, starting from Welcome. */
export async function submitSignIn(
  page: Page,
  t: Translate,
  credentials: Credentials,
): Promise<void> {
  await pressButton(page, t('auth:welcome.signIn'));
  await fillCredentials(page, t, credentials);
  await pressButton(page, t('auth:signIn.submit'));
}

export async function signInWithApple(page: Page, identity: { sub: string }): Promise<void> {
  await page.getByRole('button', { name: 'Apple' }).click();
  await page.getByText(identity.sub).click();
}

export async function openSettings(page: Page, t: Translate): Promise<void> {
  await openTab(page, t, 'Profile');
  await pressButton(page, t('settings:title'));
}

export async function signOut(page: Page, t: Translate): Promise<void> {
  const name = t('auth:signOut.action');
  await openSettings(page, t);
  await pressButton(page, name);
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
  await page.getByRole('heading', { name: t('auth:welcome.title') }).waitFor();
}

export async function deleteAccount(page: Page, t: Translate): Promise<void> {
  await openSettings(page, t);
  await pressButton(page, t('account:deletion.action'));
  await pressButton(page, t('account:deletion.submit'));
  await pressButton(page, t('account:deletion.confirm'));
  await page.getByRole('heading', { name: t('auth:welcome.title') }).waitFor();
}

export async function readMailedCode(
  backend: TestBackend,
  address: string,
  subject: RegExp,
): Promise<string> {
  const { text } = await backend.waitForMail(address, subject);
  const code = MAILED_CODE_PATTERN.exec(text)?.[0];
  if (!code) throw new Error(`The mail to ${address} contains no code: ${text}`);
  return code;
}
