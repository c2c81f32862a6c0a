import { captureLoadStates, captureScreen, openTab, test } from '../support';
import { openSettings, pressButton } from '../support/account';
import { captureState } from '../support/captureState';
import { getUserRow, LONG_USER_NAME } from '../support/community';

test('member search', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const follower = await backend.createUser({
    displayName: LONG_USER_NAME,
    homeCity: 'Santo Domingo, Dominican Republic',
  });
  await follower.api.PUT('/follows/{userId}', { params: { path: { userId: user.id } } });
  const namesake = await backend.createUser({ displayName: 'Marie Louis', homeCity: 'Miami, FL' });
  const device = await openDevice({ user });
  const { page } = device;

  await openTab(page, t, 'Community');
  await pressButton(page, t('community:search.title'));
  await captureState(page, 'search-prompt', t('community:search.promptTitle'));

  await captureLoadStates(device, t, {
    name: 'search',
    endpoint: 'GET /users',
    openScreen: () => page.getByRole('searchbox').fill('Toussaint'),
  });
  await captureState(page, 'search-empty', t('community:search.emptyTitle'));

  await page.getByRole('searchbox').fill('marie');
  await captureState(page, 'search', getUserRow(page, LONG_USER_NAME));

  await namesake.api.PUT('/blocks/{userId}', { params: { path: { userId: user.id } } });
  await getUserRow(page, namesake.displayName).click();
  await captureState(page, 'profile-gone', t('community:profile.gone'));

  await pressButton(page, t('ui:goBack'));
  await getUserRow(page, LONG_USER_NAME).click();
  await captureState(page, 'profile-long', t('community:profile.followsYou'));

  await page.getByRole('button', { name: t('community:follows.followers') }).click();
  await captureState(page, 'followers-empty', t('community:follows.empty.followers'));
});

test('blocked members', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const { id: userId } = await backend.createUser({ displayName: LONG_USER_NAME });
  await user.api.PUT('/blocks/{userId}', { params: { path: { userId } } });
  const device = await openDevice({ user });
  const { page } = device;
  await openSettings(page, t);

  await captureLoadStates(device, t, {
    name: 'blocked',
    endpoint: 'GET /blocks',
    openScreen: () => pressButton(page, t('community:blocks.title')),
  });
  await captureState(page, 'blocked', LONG_USER_NAME);

  await pressButton(page, t('community:blocks.unblockUser', { name: LONG_USER_NAME }));
  await pressButton(page, t('community:blocks.unblock'));
  await captureState(page, 'blocked-empty', t('community:blocks.emptyTitle'));
});

test('nobody nearby', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser({ homeCity: 'Miami, FL' }) });
  const { page } = device;
  const restoreList = await device.failRoute('GET /users/active-nearby', 500);
  const releaseList = await device.delayRoute('GET /users/active-nearby');

  await openTab(page, t, 'Community');
  await pressButton(page, t('common:actions.seeAll'));
  await captureScreen(page, 'nearby-loading');

  await releaseList();
  await captureState(
    page,
    'nearby-error',
    page.getByRole('button', { name: t('common:actions.retry') }),
  );

  await restoreList();
  await pressButton(page, t('common:actions.retry'));
  await captureState(
    page,
    'nearby-empty',
    page.getByRole('heading', { name: t('community:nearby.emptyTitle') }),
  );
});

test.describe('with seed data', () => {
  test.use({ seeded: true });

  test('a profile and its followers', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    await openTab(page, t, 'Community');
    await pressButton(page, t('common:actions.seeAll'));
    await captureState(page, 'nearby', getUserRow(page, 'Mirlande Joseph'));

    await captureLoadStates(device, t, {
      name: 'profile',
      endpoint: 'GET /users/*',
      openScreen: () => getUserRow(page, 'Mirlande Joseph').click(),
    });
    await captureState(page, 'profile', page.getByRole('heading', { name: 'Mirlande Joseph' }));

    await pressButton(page, t('community:blocks.blockMember'));
    await captureState(page, 'block-confirmation', page.getByRole('alertdialog'));
    await pressButton(page, t('common:actions.cancel'));

    await captureLoadStates(device, t, {
      name: 'followers',
      endpoint: 'GET /users/*/followers',
      openScreen: () =>
        page.getByRole('button', { name: t('community:follows.followers') }).click(),
    });
    await captureState(page, 'followers', getUserRow(page, 'Fabiola Charles'));

    await device.setOffline(true);
    await captureState(page, 'followers-offline', t('ui:offlineTitle'));
  });
});
