import { test } from '../support';
import { captureState } from '../support/captureState';
import { getButton } from '../support/directory';
import { BUSINESS_NAME } from '../support/listingEditor';

test.use({ seeded: true });

test('Favorites', async ({ backend, openDevice, t }) => {
  let restoreFavorites = async () => {};
  let releaseFavorites = async () => {};
  const device = await openDevice({
    user: await backend.signInMember('member'),
    beforeLaunch: async (device) => {
      restoreFavorites = await device.failRoute('GET /favorites');
      releaseFavorites = await device.delayRoute('GET /favorites');
    },
  });
  const { page } = device;

  await getButton(page, t('favorites:title')).click();
  await captureState(page, 'loading', page.getByRole('progressbar'));
  await releaseFavorites();
  await captureState(page, 'error', t('ui:errorTitle'));
  await restoreFavorites();
  await getButton(page, t('common:actions.retry')).click();
  await captureState(page, 'favorites', t('favorites:count', { count: 3 }));
  await device.setOffline(true);
  await captureState(page, 'offline', t('ui:offlineTitle'));
  await device.setOffline(false);

  for (const name of [BUSINESS_NAME, 'Chez Guerline', 'Augustin Tax & Notary']) {
    await getButton(page, t('favorites:unsave', { name })).click();
  }
  await captureState(page, 'empty', t('favorites:emptyTitle'));
});
