import type { Locator, Page } from '@playwright/test';

import { captureScreen, expect, test } from '../support';
import {
  FLATBUSH_DEVICE,
  getListingButton,
  openListing,
  searchDirectory,
} from '../support/directory';

const KITCHEN_NAME = 'Ti Chodyè Kitchen';

test.use({ seeded: true });

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true }).first();
}

/** Captures the screen once `content`, a locator or a text, is visible. */
async function captureState(page: Page, name: string, content: Locator | string): Promise<void> {
  const locator = typeof content === 'string' ? page.getByText(content) : content;
  await expect(locator.filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

test('Home, search and filters', async ({ backend, openDevice, t }) => {
  let releaseListings = async () => {};
  const device = await openDevice({
    user: await backend.signInMember('member'),
    beforeLaunch: async (device) => (releaseListings = await device.delayRoute('GET /listings')),
  });
  const { page } = device;
  await captureState(page, 'home-loading', page.getByRole('progressbar'));
  await releaseListings();
  await captureState(page, 'home', t('listings:verified'));

  await searchDirectory(page, t, 'maimi');
  await captureState(page, 'search-corrected', t('directory:correctedSearch', { text: 'miami' }));
  await searchDirectory(page, t, 'bakery Santiago');
  await captureState(page, 'search-empty', t('directory:empty.title'));
  await getButton(page, t('directory:filters.clear')).click();

  await getButton(page, t('directory:filters.title')).click();
  await page.getByRole('combobox', { name: t('directory:filters.country') }).selectOption('HT');
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: t('directory:categories.shop') })
    .click();
  await captureState(page, 'filters', `${t('directory:categories.shop')} (3)`);
  await page.getByRole('dialog').getByRole('button').last().click();
  await captureState(page, 'home-filtered', getListingButton(page, 'Atelye Papye Mache'));
  await page.getByRole('button', { name: t('directory:filters.clear') }).click();

  await device.failRoute('GET /listings', 500);
  await searchDirectory(page, t, 'plumber');
  await captureState(page, 'home-error', t('ui:errorTitle'));
  await searchDirectory(page, t, 'kwafè');
  await captureState(page, 'home-unreachable', t('listings:unreachable'));
  await device.setOffline(true);
  await captureState(page, 'home-offline', t('ui:offlineTitle'));
  await searchDirectory(page, t, 'xylophone');
  await captureState(page, 'search-offline-empty', t('directory:empty.offlineTitle'));
  await searchDirectory(page, t, KITCHEN_NAME);
  await getListingButton(page, KITCHEN_NAME).click();
  await captureState(page, 'detail-offline', t('listings:links.phone'));
  await getButton(page, t('common:actions.back')).click();
  await searchDirectory(page, t, 'Bèl Très');
  await getListingButton(page, 'Bèl Très Studio').click();
  await captureState(page, 'detail-offline-incomplete', t('listings:detail.incomplete'));
});

test('Near me and the map', async ({ backend, openDevice, t }) => {
  const device = await openDevice({
    user: await backend.signInMember('member'),
    ...FLATBUSH_DEVICE,
  });
  const { page } = device;
  const nearMeChip = getButton(page, t('nearMe:label'));
  const twoDigitClusters = page.getByRole('button', { name: /\d\d/ });
  const shopPin = getButton(
    page,
    t('directory:map.pin', { category: t('listings:categories.shop') }),
  );

  await nearMeChip.click();
  await captureState(page, 'near-me', t('nearMe:resultCount', { count: 6 }));
  await getButton(page, t('directory:showMap')).click();
  await captureState(page, 'map-near-me', getButton(page, t('map:zoomIn')));
  await page.getByRole('checkbox', { name: t('directory:categories.restaurant') }).click();
  await page.getByRole('checkbox', { name: t('directory:categories.salon') }).click();
  await getButton(page, t('map:cluster', { total: 2 })).click();
  await captureState(page, 'map-stack', getListingButton(page, KITCHEN_NAME));
  await getButton(page, t('common:actions.close')).click();
  await page.getByRole('button', { name: t('directory:filters.clear') }).click();

  await nearMeChip.click();
  await captureState(page, 'map', twoDigitClusters);
  await searchDirectory(page, t, 'Pòtoprens');
  await expect(twoDigitClusters).toHaveCount(0);
  await shopPin.click();
  await captureState(page, 'map-preview', `${t('listings:categories.shop')} · `);
  await searchDirectory(page, t, 'xylophone');
  await captureState(page, 'map-empty', t('directory:map.empty'));
  await searchDirectory(page, t, '');
  await getButton(page, t('directory:showList')).click();

  await page.context().setGeolocation({ latitude: 39.74, longitude: -104.99 });
  await device.restart();
  await nearMeChip.click();
  await captureState(page, 'near-me-empty', t('directory:empty.nearbyMessage'));

  await device.setOffline(true);
  await getButton(page, t('directory:showMap')).click();
  await captureState(page, 'map-failure', t('map:failureTitle'));
});

test('Near me without a position', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser(), permissions: [] });
  const retryButton = getButton(page, t('common:actions.retry'));

  await getButton(page, t('nearMe:label')).click();
  await captureState(page, 'near-me-no-home-city', t('nearMe:denied.title'));
  await getButton(page, t('nearMe:chooseCity')).click();
  await page.getByRole('searchbox', { name: t('localities:searchLabel') }).fill('Miami');
  await page.getByRole('dialog').getByRole('button', { name: 'Miami' }).first().click();
  await captureState(page, 'near-me-denied', t('nearMe:closestToHome', { city: 'Miami' }));

  await page.context().grantPermissions(['geolocation']);
  await page.evaluate(
    'void (navigator.geolocation.getCurrentPosition = (_, fail) => (window.failRead = fail))',
  );
  await retryButton.click();
  await captureState(page, 'near-me-locating', t('nearMe:locating'));
  await page.evaluate('failRead()');
  await captureState(page, 'near-me-unavailable', t('nearMe:unavailable.title'));

  await page.evaluate('delete Navigator.prototype.geolocation');
  await retryButton.click();
  await captureState(page, 'near-me-disabled', t('nearMe:disabled.title'));
});

test('Listing detail', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  const backButton = getButton(page, t('common:actions.back'));

  await openListing(page, t, KITCHEN_NAME);
  await captureScreen(page, 'detail');
  const hoursRow = page.locator('[aria-expanded]');
  await hoursRow.click();
  await hoursRow.evaluate((row) => row.parentElement?.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'detail-hours');
  await backButton.click();

  await openListing(page, t, 'Mirlande’s Cakes');
  await page
    .getByText(t('listings:addressHidden'))
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'detail-hidden-address');
  await backButton.click();

  await openListing(page, t, 'Chez Guerline');
  await captureScreen(page, 'detail-photos');
  await getButton(page, t('ui:photoPosition', { position: 1, total: 3 })).click();
  await captureState(page, 'photo-viewer', page.getByRole('dialog'));
  await getButton(page, t('common:actions.close')).click();
  await getButton(page, t('ui:moreOptions')).click();
  await captureState(page, 'detail-menu', page.getByRole('menuitem'));

  const releaseListing = await device.delayRoute('GET /listings/*');
  await page.goto(`/listings/9999${new URL(page.url()).search}`);
  await captureState(page, 'detail-loading', backButton);
  await releaseListing();
  await captureState(page, 'detail-gone', t('listings:detail.goneTitle'));

  const { page: ownerPage } = await openDevice({ user: await backend.signInMember('owner') });
  await openListing(ownerPage, t, 'Mirlande’s Cakes');
  await captureState(ownerPage, 'detail-owner', t('listings:detail.requestVerification'));
});

test('Favorites', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;

  await getButton(page, t('favorites:title')).click();
  await captureState(page, 'favorites', t('favorites:count', { count: 3 }));
  await device.setOffline(true);
  await captureState(page, 'favorites-offline', t('ui:offlineTitle'));
  await device.setOffline(false);

  for (const name of [KITCHEN_NAME, 'Chez Guerline', 'Augustin Tax & Notary']) {
    await getButton(page, t('favorites:unsave', { name })).click();
  }
  await captureState(page, 'favorites-empty', t('favorites:emptyTitle'));
});

test('Pin editor', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.signInMember('owner') });
  await openListing(page, t, KITCHEN_NAME);
  await getButton(page, t('listings:detail.edit')).click();

  await page.getByRole('button', { name: t('map:picker.title') }).click();
  await captureState(page, 'pin-editor', getButton(page, t('map:zoomIn')));
});
