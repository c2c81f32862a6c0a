import { approveListing, createListing } from '../../dev/seed/directory';
import { captureScreen, test } from '../support';
import { captureScrolledState, captureState } from '../support/captureState';
import {
  getButton,
  getListingButton,
  openListing,
  searchDirectory,
  setAfternoonClock,
} from '../support/directory';
import { BUSINESS_NAME, LONG_BUSINESS_NAME } from '../support/listingEditor';

// Clears the header, which floats over the scroll view.
const HEADER_CLEARANCE = 130;

test.use({ seeded: true });

test('a visitor', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({
    user: await backend.signInMember('member'),
    beforeLaunch: setAfternoonClock,
  });
  const backButton = getButton(page, t('common:actions.back'));
  const hoursRow = page.locator('[aria-expanded]');
  const reviewsHeading = page.getByRole('heading', { name: t('reviews:title'), exact: true });

  await openListing(page, t, BUSINESS_NAME);
  await captureScreen(page, 'detail');
  await captureScrolledState(
    page,
    'contacts',
    page.getByRole('link', { name: t('listings:links.bookingUrl') }),
    HEADER_CLEARANCE,
  );
  await hoursRow.click();
  await captureScrolledState(page, 'hours', hoursRow, HEADER_CLEARANCE);
  await captureScrolledState(page, 'reviews', reviewsHeading, HEADER_CLEARANCE);
  await backButton.click();

  await openListing(page, t, 'Mirlande’s Cakes');
  await captureScrolledState(
    page,
    'hidden-address',
    t('listings:addressHidden'),
    2 * HEADER_CLEARANCE,
  );
  await backButton.click();

  await openListing(page, t, 'Chez Guerline');
  await captureScreen(page, 'photos');
  await getButton(page, t('ui:photoPosition', { position: 1, total: 3 })).click();
  await captureState(page, 'photo-viewer', page.getByRole('dialog'));
  await getButton(page, t('common:actions.close')).click();
  await getButton(page, t('ui:moreOptions')).click();
  await captureState(page, 'menu', page.getByRole('menuitem'));
});

test('the owner of a listing with a long name', async ({ backend, openDevice, t }) => {
  const owner = await backend.signInMember('owner');
  const listing = await createListing(owner, {
    name: LONG_BUSINESS_NAME,
    category: 'shop',
    address: 'Village de Noailles, deuxième ruelle après l’église, Croix-des-Bouquets',
    whatsapp: '+509 3412 3456',
  });
  await approveListing(await backend.signInMember('moderator'), listing);
  const { page } = await openDevice({ user: owner });

  await openListing(page, t, LONG_BUSINESS_NAME);
  await captureScreen(page, 'owner-long-name');
  await captureScrolledState(
    page,
    'owner-no-reviews',
    t('reviews:empty.title'),
    2 * HEADER_CLEARANCE,
  );
});

test('without the server', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  const backButton = getButton(page, t('common:actions.back'));
  await device.failRoute('GET /listings/*/reviews');
  await openListing(page, t, BUSINESS_NAME);
  await captureScrolledState(page, 'reviews-error', t('common:errors.network'), HEADER_CLEARANCE);
  await backButton.click();

  await device.setOffline(true);
  await openListing(page, t, BUSINESS_NAME);
  await captureScreen(page, 'offline');
  await backButton.click();
  await searchDirectory(page, t, 'Bèl Très');
  await getListingButton(page, 'Bèl Très Studio').click();
  await captureState(page, 'offline-incomplete', t('listings:detail.incomplete'));
  await device.setOffline(false);

  const restoreListing = await device.failRoute('GET /listings/9999');
  const releaseListing = await device.delayRoute('GET /listings/9999');
  await page.goto(`/listings/9999${new URL(page.url()).search}`);
  await captureState(page, 'loading', backButton);
  await releaseListing();
  await captureState(page, 'error', t('ui:errorTitle'));
  await restoreListing();
  await getButton(page, t('common:actions.retry')).click();
  await captureState(page, 'gone', t('listings:detail.goneTitle'));
});
