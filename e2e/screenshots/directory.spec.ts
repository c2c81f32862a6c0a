import { approveListing, createListing } from '../../dev/seed/directory';
import { test } from '../support';
import { captureState } from '../support/captureState';
import { getButton, getListingButton, searchDirectory } from '../support/directory';
import { LONG_BUSINESS_NAME } from '../support/listingEditor';

test('an empty directory, then a long name', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  const { page } = await openDevice({ user: owner });
  await captureState(page, 'home-empty', t('directory:empty.title'));

  const fields = { name: LONG_BUSINESS_NAME, address: 'Croix-des-Bouquets' };
  await approveListing(await backend.createModerator(), await createListing(owner, fields));
  await backend.runSql('UPDATE listings SET verified = true');
  await searchDirectory(page, t, 'artisans');
  await captureState(page, 'home-long-name', LONG_BUSINESS_NAME);
});

test.describe('with the seed', () => {
  test.use({ seeded: true });

  test('Home and search', async ({ backend, openDevice, t }) => {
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

    await device.failRoute('GET /listings', 500);
    await searchDirectory(page, t, 'plumber');
    await captureState(page, 'home-error', t('ui:errorTitle'));
    await searchDirectory(page, t, 'kwafè');
    await captureState(page, 'home-unreachable', t('listings:unreachable'));
    await device.setOffline(true);
    await captureState(page, 'home-offline', t('ui:offlineTitle'));
    await searchDirectory(page, t, 'xylophone');
    await captureState(page, 'search-offline-empty', t('directory:empty.offlineTitle'));
  });

  test('filters', async ({ backend, openDevice, t }) => {
    const device = await openDevice({ user: await backend.signInMember('member') });
    const { page } = device;
    const sheet = page.getByRole('dialog');
    const restoreFacets = await device.failRoute('GET /listings/facets');
    const releaseFacets = await device.delayRoute('GET /listings/facets');

    await getButton(page, t('directory:filters.title')).click();
    await captureState(page, 'filters-loading', sheet);
    await releaseFacets();
    await captureState(page, 'filters-error', sheet.getByRole('alert'));

    await restoreFacets();
    await getButton(page, t('common:actions.retry')).click();
    await sheet.getByRole('combobox', { name: t('directory:filters.country') }).selectOption('HT');
    await sheet.getByRole('checkbox', { name: t('directory:categories.shop') }).click();
    await captureState(page, 'filters', sheet.getByText(/\(3\)$/));
    await sheet.getByRole('button').last().click();
    await captureState(page, 'home-filtered', getListingButton(page, 'Atelye Papye Mache'));
  });
});
