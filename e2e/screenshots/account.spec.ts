import type { Page } from '@playwright/test';

import { NEW_APPLE_IDENTITY } from '../../dev/fakes/appleIdentities';
import { captureScreen, expect, openTab, test } from '../support';
import {
  fillCredentials,
  fillField,
  openSettings,
  pressButton,
  signInWithApple,
  submitSignIn,
} from '../support/account';
import { choosePhotos } from '../support/uploads';

const credentials = { email: 'rose@kotenou.example', password: 'diri ak pwa' };

async function captureWithHeading(page: Page, heading: string, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
  await captureScreen(page, name);
}

async function captureWithAlert(page: Page, name: string): Promise<void> {
  await page.getByRole('alert').first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

test('welcome, sign-up and onboarding', async ({ openDevice, t }) => {
  const device = await openDevice();
  const { page } = device;
  await captureWithHeading(page, t('auth:welcome.title'), 'welcome');

  await pressButton(page, t('auth:welcome.signUp'));
  await captureWithHeading(page, t('auth:signUp.title'), 'sign-up');
  await pressButton(page, t('auth:signUp.submit'));
  await captureWithAlert(page, 'sign-up-invalid');

  await fillCredentials(page, t, credentials);
  const releaseSignUp = await device.delayRoute('POST /auth/signup');
  await pressButton(page, t('auth:signUp.submit'));
  await captureScreen(page, 'sign-up-submitting');
  await releaseSignUp();
  await captureWithHeading(page, t('onboarding:title'), 'onboarding');

  await fillField(page, t('account:fields.displayName'), 'Rose Saint-Fleur');
  await pressButton(page, t('account:photo.add'));
  await choosePhotos(page, t, 1);
  await pressButton(page, t('account:fields.chooseCity'));
  await page.getByRole('searchbox').fill('Montréal');
  await page
    .getByRole('button', { name: /^Mont?r/ })
    .first()
    .click();
  await device.failRoute('PATCH /me');
  await pressButton(page, t('onboarding:finish'));
  await captureWithAlert(page, 'onboarding-error');
});

test('sign-in and password reset', async ({ backend, openDevice, t }) => {
  await backend.createUser({ email: NEW_APPLE_IDENTITY.email });
  const { page } = await openDevice();
  await signInWithApple(page, NEW_APPLE_IDENTITY);
  await captureWithAlert(page, 'apple-link-refused');

  await submitSignIn(page, t, credentials);
  await captureWithAlert(page, 'sign-in-refused');
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await captureWithHeading(page, t('auth:forgotPassword.title'), 'forgot-password');
  await pressButton(page, t('auth:forgotPassword.submit'));
  await captureWithHeading(page, t('auth:resetPassword.title'), 'reset-password');
});

test('sheets after sign-in', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser({ displayName: 'Jude Baptiste', lastSeenVersion: '0.9.0' });
  await backend.runSql('UPDATE users SET profile_update_done = false');
  await user.api.DELETE('/me');
  const { page } = await openDevice();

  await submitSignIn(page, t, user);
  await expect(page.getByText(t('account:restored.message'))).toBeVisible();
  await captureScreen(page, 'account-restored');
  await pressButton(page, t('common:actions.continue'));
  await captureWithHeading(page, t('account:update.title'), 'update-account');
  await pressButton(page, t('account:update.submit'));
  await captureWithHeading(page, t('releaseNotes:title'), 'release-notes');
});

test('ended and suspended sessions', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const { page } = await openDevice({
    user,
    beforeLaunch: () => backend.runSql('DELETE FROM sessions'),
  });
  await page.getByText(t('auth:welcome.sessionExpired')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-expired');

  await backend.runSql('UPDATE users SET suspended_at = now()');
  await submitSignIn(page, t, user);
  await captureWithHeading(page, t('account:suspended.title'), 'suspended');

  await pressButton(page, t('account:deletion.action'));
  await captureWithHeading(page, t('account:deletion.title'), 'delete-account');
  await pressButton(page, t('account:deletion.submit'));
  await captureWithHeading(page, t('account:deletion.confirmTitle'), 'delete-account-confirmation');
  await pressButton(page, t('account:deletion.confirm'));
  await captureWithHeading(page, t('auth:welcome.title'), 'account-deleted');
});

test.describe('with the seed', () => {
  test.use({ seeded: true });

  test('profile tab', async ({ backend, openDevice, t }) => {
    for (const memberKey of ['owner', 'moderator'] as const) {
      const user = await backend.signInMember(memberKey);
      const device = await openDevice({ user });
      await openTab(device.page, t, 'Profile');
      await captureWithHeading(device.page, user.displayName, `profile-${memberKey}`);
    }
  });

  test('settings', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    await openSettings(page, t);
    await captureWithHeading(page, t('settings:title'), 'settings');

    for (const [key, name] of [
      ['account:editProfile.title', 'edit-profile'],
      ['account:confirmEmail.title', 'confirm-email'],
      ['account:changePassword.title', 'change-password'],
      ['settings:about.title', 'about'],
    ] as const) {
      await page.getByRole('button', { name: t(key) }).click();
      await captureWithHeading(page, t(key), name);
      await pressButton(page, t('common:actions.back'));
    }

    await page.getByRole('button', { name: t('auth:signOut.action') }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings-end');
    await pressButton(page, t('auth:signOut.action'));
    await captureWithHeading(page, t('auth:signOut.title'), 'sign-out-confirmation');

    await device.restart({ offline: true });
    await openTab(page, t, 'Profile');
    await captureWithHeading(page, t('profile:title'), 'profile-offline');
  });
});
