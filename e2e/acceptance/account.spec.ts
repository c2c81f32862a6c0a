import { NEW_APPLE_IDENTITY } from '../../dev/fakes/appleIdentities';
import { approveListing, createListing } from '../../dev/seed/directory';
import { expect, openTab, readBody, test, type ApiUser, type TestBackend } from '../support';
import {
  deleteAccount,
  fillCredentials,
  fillField,
  openSettings,
  pressButton,
  readMailedCode,
  signInWithApple,
  signOut,
  submitSignIn,
} from '../support/account';
import { readStorage, waitUntilStored } from '../support/directory';

async function createActiveListing(backend: TestBackend, owner: ApiUser) {
  const listing = await createListing(owner, { name: 'Ti Chodyè', address: 'Flatbush, Brooklyn' });
  await approveListing(await backend.createModerator(), listing);
  return listing;
}

test('check 1: after sign-up and onboarding, Home shows the empty directory', async ({
  openDevice,
  t,
}) => {
  const { page } = await openDevice();

  await pressButton(page, t('auth:welcome.signUp'));
  await fillCredentials(page, t, { email: ' Rose@Example.com ', password: 'diri ak pwa' });
  await pressButton(page, t('auth:signUp.submit'));
  await fillField(page, t('account:fields.displayName'), 'Rose Saint-Fleur');
  await pressButton(page, t('onboarding:finish'));

  await expect(page.getByText('No businesses match. Clear filters or add yours.')).toBeVisible();
});

test('check 11: choosing Kreyòl relabels open screens without a restart', async ({
  backend,
  openDevice,
  t,
}) => {
  const { page } = await openDevice({ user: await backend.createUser() });
  await openTab(page, t, 'Community');
  await openTab(page, t, 'Messages');
  await openSettings(page, t);

  await page.getByRole('radio', { name: 'Kreyòl' }).click();

  await expect(page.getByRole('heading', { name: 'Paramèt' })).toBeVisible();
  await pressButton(page, 'Tounen');
  for (const name of ['Pwofil', 'Mesaj', 'Kominote']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await page.getByRole('tab', { name: 'Anyè' }).click();
  await expect(page.getByText('Toupre m', { exact: true })).toBeVisible();
});

test('check 12: 30 days after deletion, sign-in fails and the reviews are gone', async ({
  backend,
  openDevice,
  t,
}) => {
  const owner = await backend.createUser();
  const user = await backend.createUser();
  const params = { path: { id: (await createActiveListing(backend, owner)).id } };
  await user.api.PUT('/listings/{id}/review', {
    params,
    body: { stars: 4, text: 'Manje a te bon anpil.' },
  });
  const { page } = await openDevice({ user });

  await deleteAccount(page, t);
  await backend.runSql("UPDATE users SET deleted_at = deleted_at - interval '30 days'");
  await submitSignIn(page, t, user);

  await expect(page.getByRole('alert')).toHaveText(/email.*password/i);
  expect((await readBody(owner.api.GET('/listings/{id}/reviews', { params }))).items).toEqual([]);
});

test('signing in within 30 days restores a deleted account and says so', async ({
  backend,
  openDevice,
  t,
}) => {
  const user = await backend.createUser();
  await user.api.DELETE('/me');
  const { page } = await openDevice();

  await submitSignIn(page, t, user);

  await expect(page.getByText(t('account:restored.message'))).toBeVisible();
});

test('a mailed code resets the password, and the other phone is signed out', async ({
  backend,
  openDevice,
  t,
}) => {
  const user = await backend.createUser();
  const otherDevice = await openDevice({ user });
  const { page } = await openDevice();

  await pressButton(page, t('auth:welcome.signIn'));
  await fillField(page, t('auth:fields.email'), user.email);
  await pressButton(page, t('auth:signIn.forgotPassword'));
  await pressButton(page, t('auth:forgotPassword.submit'));
  await fillField(
    page,
    t('auth:fields.code'),
    await readMailedCode(backend, user.email, /^.*password/i),
  );
  await fillField(page, t('auth:fields.newPassword'), 'soup joumou 1804');
  await pressButton(page, t('auth:resetPassword.submit'));

  await expect(page.getByRole('tab', { name: t('navigation:tabs.Directory') })).toBeVisible();
  await otherDevice.restart();
  await expect(
    otherDevice.page.getByRole('heading', { name: t('auth:welcome.title') }),
  ).toBeVisible();
});

test('a mailed code confirms the address', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const { page } = await openDevice({ user });
  await openTab(page, t, 'Profile');

  await pressButton(page, t('profile:confirmEmail.action'));
  await fillField(
    page,
    t('auth:fields.code'),
    await readMailedCode(backend, user.email, /confirm/i),
  );
  await pressButton(page, t('account:confirmEmail.submit'));

  await expect(page.getByText(t('account:confirmEmail.saved'))).toBeVisible();
  await expect(page.getByText(t('profile:confirmEmail.message'))).toBeHidden();
});

test('a new Apple user reaches onboarding with their name filled in', async ({ openDevice, t }) => {
  const { page } = await openDevice();

  await signInWithApple(page, NEW_APPLE_IDENTITY);

  await expect(page.getByRole('textbox', { name: t('account:fields.displayName') })).toHaveValue(
    'Tamara Bélizaire',
  );
});

test('the next user of a phone finds nothing of the previous one', async ({
  backend,
  openDevice,
  t,
}) => {
  const previousUser = await backend.createUser({ displayName: 'Nadège Louis' });
  const nextUser = await backend.createUser();
  const listing = await createActiveListing(backend, nextUser);
  await previousUser.api.PUT('/favorites/{listingId}', {
    params: { path: { listingId: listing.id } },
  });
  const { page } = await openDevice({ user: previousUser });
  await waitUntilStored(page, 'pinned', listing.name);

  await signOut(page, t);
  await submitSignIn(page, t, nextUser);
  await openTab(page, t, 'Profile');
  await pressButton(page, t('profile:favorites'));

  await expect(page.getByText(t('favorites:emptyTitle'))).toBeVisible();
  const storedText = JSON.stringify(await readStorage(page));
  expect(storedText).not.toMatch(new RegExp(`${previousUser.id}|${previousUser.email}|Nadège`));
});
