import { captureLoadStates, expect, test } from '../support';
import { captureState } from '../support/captureState';
import {
  FLATBUSH_DEVICE,
  getButton,
  getListingButton,
  searchDirectory,
} from '../support/directory';
import { BUSINESS_NAME } from '../support/listingEditor';

test.use({ seeded: true });

test('pins and previews', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({
    user: await backend.signInMember('member'),
    ...FLATBUSH_DEVICE,
  });
  const nearMeChip = getButton(page, t('nearMe:label'));
  const twoDigitClusters = page.getByRole('button', { name: /\d\d/ });
  const shopPin = getButton(
    page,
    t('directory:map.pin', { category: t('listings:categories.shop') }),
  );

  await nearMeChip.click();
  await expect(page.getByText(t('nearMe:resultCount', { count: 6 }))).toBeVisible();
  await getButton(page, t('directory:showMap')).click();
  await captureState(page, 'near-me', getButton(page, t('map:zoomIn')));
  await page.getByRole('checkbox', { name: t('directory:categories.restaurant') }).click();
  await page.getByRole('checkbox', { name: t('directory:categories.salon') }).click();
  await getButton(page, t('map:cluster', { total: 2 })).click();
  await captureState(page, 'stack', getListingButton(page, BUSINESS_NAME));
  await getButton(page, t('common:actions.close')).click();
  await page.getByRole('button', { name: t('directory:filters.clear') }).click();

  await nearMeChip.click();
  await captureState(page, 'map', twoDigitClusters);
  await searchDirectory(page, t, 'Pòtoprens');
  await expect(twoDigitClusters).toHaveCount(0);
  await shopPin.click();
  await captureState(page, 'preview', `${t('listings:categories.shop')} · `);
  await searchDirectory(page, t, 'xylophone');
  await captureState(page, 'empty', t('directory:map.empty'));
});

test('loading and failures', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  await captureLoadStates(device, t, {
    name: 'map',
    endpoint: 'GET /listings/pins',
    openScreen: () => getButton(page, t('directory:showMap')).click(),
  });
  await expect(getButton(page, t('map:zoomIn'))).toBeVisible();
  await getButton(page, t('directory:showList')).click();
  await device.setOffline(true);
  await getButton(page, t('directory:showMap')).click();
  await captureState(page, 'offline', t('map:failureTitle'));
});
