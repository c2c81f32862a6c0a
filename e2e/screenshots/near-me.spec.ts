import { test } from '../support';
import { captureState } from '../support/captureState';
import {
  FLATBUSH_DEVICE,
  getButton,
  searchDirectory,
  setAfternoonClock,
} from '../support/directory';

test.use({ seeded: true });

test('with a position', async ({ backend, openDevice, t }) => {
  const device = await openDevice({
    user: await backend.signInMember('member'),
    beforeLaunch: setAfternoonClock,
    ...FLATBUSH_DEVICE,
  });
  const { page } = device;
  const nearMeChip = getButton(page, t('nearMe:label'));

  await nearMeChip.click();
  await captureState(page, 'near-me', t('nearMe:resultCount', { count: 6 }));
  await searchDirectory(page, t, 'manje');
  await captureState(page, 'search', t('nearMe:resultCount', { count: 1 }));

  await page.context().setGeolocation({ latitude: 39.74, longitude: -104.99 });
  await device.restart();
  await nearMeChip.click();
  await captureState(page, 'empty', t('directory:empty.nearbyMessage'));
});

test('without a position', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser(), permissions: [] });
  const retryButton = getButton(page, t('common:actions.retry'));

  await getButton(page, t('nearMe:label')).click();
  await captureState(page, 'no-home-city', t('nearMe:denied.title'));
  await getButton(page, t('nearMe:chooseCity')).click();
  await page.getByRole('searchbox', { name: t('localities:searchLabel') }).fill('Miami');
  const miamiRow = page.getByRole('button', { name: /^Miy?ami, Florid/ });
  await captureState(page, 'city-picker', miamiRow);
  await miamiRow.click();
  await captureState(page, 'denied', page.getByRole('heading', { name: /Miy?ami/ }));

  await page.context().grantPermissions(['geolocation']);
  await page.evaluate(
    'void (navigator.geolocation.getCurrentPosition = (_, fail) => (window.failRead = fail))',
  );
  await retryButton.click();
  await captureState(page, 'locating', t('nearMe:locating'));
  await page.evaluate('failRead()');
  await captureState(page, 'unavailable', t('nearMe:unavailable.title'));

  await page.evaluate('delete Navigator.prototype.geolocation');
  await retryButton.click();
  await captureState(page, 'disabled', t('nearMe:disabled.title'));
});
