import {
  captureScreen,
  captureWithAlert,
  captureWithHeading,
  expect,
  openTab,
  test,
} from '../support';
import { fillField, openSettings, pressButton } from '../support/account';

const LONG_PROFILE = {
  displayName: 'Marie-Antoinette Jean-Baptiste Bélizaire',
  email: 'marie.antoinette.jeanbaptiste.belizaire@courriel.kotenou.example',
};

test('profile states', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser(LONG_PROFILE);
  const device = await openDevice({ user });
  const { page } = device;
  const releaseProfile = await device.delayRoute('GET /users/*');
  await openTab(page, t, 'Profile');
  await captureWithHeading(page, user.displayName, 'profile-loading');
  await releaseProfile();

  await backend.runSql('UPDATE users SET hidden = true');
  await device.restart();
  await openTab(page, t, 'Profile');
  await expect(page.getByText(t('profile:hidden'))).toBeVisible();
  await captureScreen(page, 'profile-hidden');
});

test('edit profile', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser({ displayName: 'Rose Lamy' }) });
  const { page } = device;
  await openTab(page, t, 'Profile');
  await pressButton(page, t('account:editProfile.title'));
  await captureWithHeading(page, t('account:editProfile.title'), 'edit-profile');

  await fillField(page, t('account:fields.displayName'), `${LONG_PROFILE.displayName} Lamy`);
  await pressButton(page, t('common:actions.save'));
  await captureWithAlert(page, 'edit-profile-invalid');

  await device.failRoute('PATCH /me', 500);
  await fillField(page, t('account:fields.displayName'), 'Rose');
  await pressButton(page, t('common:actions.save'));
  await captureWithAlert(page, 'edit-profile-error');

  await pressButton(page, t('common:actions.back'));
  await captureWithHeading(page, t('common:discard.title'), 'edit-profile-discard');
});

test('credentials', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser(LONG_PROFILE) });
  await openSettings(page, t);
  const emailRow = page.getByRole('button', { name: t('account:confirmEmail.title') });
  await emailRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-long-email');

  await emailRow.click();
  await captureWithHeading(page, t('account:confirmEmail.title'), 'confirm-email');
  await fillField(page, t('auth:fields.code'), '1804 0101');
  await pressButton(page, t('account:confirmEmail.submit'));
  await captureWithAlert(page, 'confirm-email-refused');
  await pressButton(page, t('common:actions.back'));

  await page.getByRole('button', { name: t('account:changePassword.title') }).click();
  await captureWithHeading(page, t('account:changePassword.title'), 'change-password');
  await fillField(page, t('account:changePassword.currentPassword'), 'pa bon');
  await fillField(page, t('auth:fields.newPassword'), 'soup joumou');
  await pressButton(page, t('common:actions.save'));
  await captureWithAlert(page, 'change-password-refused');
});

test('account deletion', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  await openSettings(page, t);
  await pressButton(page, t('account:deletion.action'));
  await captureWithHeading(page, t('account:deletion.title'), 'delete-account');
  await pressButton(page, t('account:deletion.submit'));
  await captureWithHeading(page, t('account:deletion.confirmTitle'), 'delete-account-confirmation');

  const restoreDeletion = await device.failRoute('DELETE /me');
  const releaseDeletion = await device.delayRoute('DELETE /me');
  await pressButton(page, t('account:deletion.confirm'));
  await captureScreen(page, 'delete-account-submitting');
  await releaseDeletion();
  await expect(page.getByRole('status')).toBeVisible();
  await captureScreen(page, 'delete-account-error');
  await expect(page.getByRole('status')).toBeHidden();

  await restoreDeletion();
  await pressButton(page, t('account:deletion.submit'));
  await pressButton(page, t('account:deletion.confirm'));
  await page.getByText(t('auth:welcome.accountDeleted', { count: 30 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-deleted');
});

test.describe('with the seed', () => {
  test.use({ seeded: true });

  for (const memberKey of ['owner', 'moderator'] as const) {
    test(`profile of the ${memberKey}`, async ({ backend, openDevice, t }) => {
      await backend.runSql('UPDATE users SET email_confirmed = true');
      const user = await backend.signInMember(memberKey);
      const { page } = await openDevice({ user });
      await openTab(page, t, 'Profile');
      await captureWithHeading(page, user.displayName, `profile-${memberKey}`);
    });
  }

  test('settings', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    await openSettings(page, t);
    await captureWithHeading(page, t('settings:title'), 'settings');

    await page.getByRole('button', { name: t('settings:about.title') }).click();
    await captureWithHeading(page, t('settings:about.title'), 'about');
    await page.getByText(t('settings:about.translations')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'about-end');
    await pressButton(page, t('common:actions.back'));

    await page.getByRole('button', { name: t('auth:signOut.action') }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings-end');
    await pressButton(page, t('auth:signOut.action'));
    await captureWithHeading(page, t('auth:signOut.title'), 'sign-out-confirmation');

    await device.restart({ offline: true });
    await openTab(page, t, 'Profile');
    await captureWithHeading(page, t('profile:title'), 'profile-offline');

    await pressButton(page, t('settings:title'));
    await page.getByRole('switch', { name: t('settings:privacy.chatVisible') }).click();
    await expect(page.getByRole('status')).toBeVisible();
    await captureScreen(page, 'settings-offline');
  });
});
