import { NEW_APPLE_IDENTITY } from '../../dev/fakes/appleIdentities';
import { captureScreen, captureWithAlert, captureWithHeading, expect, test } from '../support';
import {
  fillCredentials,
  fillField,
  pressButton,
  signInWithApple,
  submitSignIn,
} from '../support/account';
import { choosePhotos } from '../support/uploads';

const credentials = { email: 'rose@kotenou.example', password: 'diri ak pwa' };

test('welcome and sign-up', async ({ backend, openDevice, t }) => {
  await backend.createUser({ email: credentials.email });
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
  await captureWithAlert(page, 'sign-up-refused');
});

test('onboarding', async ({ openDevice, t }) => {
  const device = await openDevice();
  const { page } = device;
  await pressButton(page, t('auth:welcome.signUp'));
  await fillCredentials(page, t, credentials);
  await pressButton(page, t('auth:signUp.submit'));
  await captureWithHeading(page, t('onboarding:title'), 'onboarding');

  await pressButton(page, t('onboarding:finish'));
  await captureWithAlert(page, 'onboarding-invalid');

  await fillField(page, t('account:fields.displayName'), 'Rose Saint-Fleur');
  await pressButton(page, t('account:photo.add'));
  await choosePhotos(page, t, 1);
  await pressButton(page, t('account:fields.chooseCity'));
  await page.getByRole('searchbox').fill('Montréal');
  await page
    .getByRole('button', { name: /^Mont?r/ })
    .first()
    .click();
  await pressButton(page, t('account:photo.change'));
  await expect(page.getByRole('button', { name: t('account:photo.remove') })).toBeInViewport();
  await captureScreen(page, 'onboarding-photo-sheet');
  await pressButton(page, t('common:actions.cancel'));

  const releaseUpload = await device.delayRoute('POST /uploads');
  await device.failRoute('PATCH /me');
  await pressButton(page, t('onboarding:finish'));
  await captureScreen(page, 'onboarding-uploading');
  await releaseUpload();
  await captureWithAlert(page, 'onboarding-error');
});

test('sign-in', async ({ backend, openDevice, t }) => {
  await backend.createUser({ email: NEW_APPLE_IDENTITY.email });
  const device = await openDevice();
  const { page } = device;
  const releaseSignIn = await device.delayRoute('POST /auth/apple');
  await signInWithApple(page, NEW_APPLE_IDENTITY);
  await expect(page.getByText(t('auth:apple.signingIn'))).toBeVisible();
  await captureScreen(page, 'apple-submitting');
  await releaseSignIn();
  await captureWithAlert(page, 'apple-link-refused');

  await pressButton(page, t('auth:welcome.signIn'));
  await captureWithHeading(page, t('auth:signIn.title'), 'sign-in');
  await pressButton(page, t('auth:signIn.submit'));
  await captureWithAlert(page, 'sign-in-invalid');
  await fillCredentials(page, t, credentials);
  await pressButton(page, t('auth:signIn.submit'));
  await captureWithAlert(page, 'sign-in-refused');

  await device.setOffline(true);
  await pressButton(page, t('auth:signIn.submit'));
  await expect(page.getByRole('alert')).toHaveText(t('common:errors.network'));
  await captureWithAlert(page, 'sign-in-offline');
});

test('password reset', async ({ openDevice, t }) => {
  const { page } = await openDevice();
  await pressButton(page, t('auth:welcome.signIn'));
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await captureWithHeading(page, t('auth:forgotPassword.title'), 'forgot-password');

  await fillField(page, t('auth:fields.email'), credentials.email);
  await pressButton(page, t('auth:forgotPassword.submit'));
  await captureWithHeading(page, t('auth:resetPassword.title'), 'reset-password');
  await pressButton(page, t('auth:resetPassword.submit'));
  await captureWithAlert(page, 'reset-password-invalid');

  await fillField(page, t('auth:fields.code'), '1804 0101');
  await fillField(page, t('auth:fields.newPassword'), credentials.password);
  await pressButton(page, t('auth:resetPassword.submit'));
  await captureWithAlert(page, 'reset-password-refused');
});

test('sheets after sign-in', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser({ displayName: 'Jude Baptiste', lastSeenVersion: '0.9.0' });
  await backend.runSql('UPDATE users SET profile_update_done = false');
  await user.api.DELETE('/me');
  const device = await openDevice();
  const { page } = device;

  await submitSignIn(page, t, user);
  await expect(page.getByText(t('account:restored.message'))).toBeVisible();
  await captureScreen(page, 'account-restored');
  await pressButton(page, t('common:actions.continue'));
  await captureWithHeading(page, t('account:update.title'), 'update-account');

  await fillField(page, t('account:fields.displayName'), 'J');
  await pressButton(page, t('account:update.submit'));
  await captureWithAlert(page, 'update-account-invalid');

  const restoreUpdate = await device.failRoute('POST /me/profile-update');
  await fillField(page, t('account:fields.displayName'), 'Jude');
  await pressButton(page, t('account:update.submit'));
  await captureWithAlert(page, 'update-account-error');

  await restoreUpdate();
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
});
