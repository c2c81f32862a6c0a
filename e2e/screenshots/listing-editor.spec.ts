import { createListing } from '../../dev/seed/directory';
import { test } from '../support';
import { captureScrolledState, captureState } from '../support/captureState';
import { getButton } from '../support/directory';
import {
  BUSINESS_ADDRESS,
  BUSINESS_NAME,
  fillAboutSection,
  LONG_BUSINESS_NAME,
  openMyListings,
  openNewListingEditor,
} from '../support/listingEditor';

test('a new home business', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const submitButton = getButton(page, t('listingEditor:submit'));
  const getHeading = (section: string) =>
    page.getByRole('heading', { name: t(`listingEditor:${section}.title`) });
  await openNewListingEditor(page, t);
  await captureState(page, 'empty', submitButton);
  await submitButton.click();
  await captureState(page, 'invalid', t('listingEditor:about.categoryRequired'));

  await fillAboutSection(page, t);
  await page
    .getByRole('textbox', { name: t('listingEditor:location.address') })
    .fill(BUSINESS_ADDRESS);
  const suggestion = page.getByRole('button', { name: /Brooklyn|Bwouklin/ }).first();
  await captureState(page, 'suggestions', suggestion);
  await suggestion.click();
  await page.getByRole('switch', { name: t('listingEditor:location.hideAddress') }).click();
  await captureState(page, 'hidden-address', t('listingEditor:location.hiddenPinHint'));
  await page.getByRole('button', { name: t('map:picker.title') }).click();
  await captureState(page, 'pin', getButton(page, t('map:zoomIn')));
  await getButton(page, t('map:picker.confirm')).click();

  await getButton(page, t('listingEditor:hours.addFirstSchedule')).click();
  await getButton(page, t('listingEditor:hours.addRange')).click();
  await page
    .getByRole('combobox', { name: t('listingEditor:hours.closes') })
    .last()
    .selectOption('02:00');
  await captureScrolledState(page, 'hours', getHeading('hours'));

  await page
    .getByRole('textbox', { name: t('listingEditor:contact.phone.label') })
    .fill('(718) 555-0142');
  await device.failRoute('POST /listings');
  const releaseListing = await device.delayRoute('POST /listings');
  await submitButton.click();
  await captureScrolledState(page, 'submitting', getHeading('contact'));
  await releaseListing();
  await captureState(page, 'failed', t('common:errors.network'));
  await getButton(page, t('common:actions.back')).click();
  await captureState(page, 'discard', page.getByRole('alertdialog'));

  await getButton(page, t('common:discard.cancel')).click();
  await device.setOffline(true);
  await page.getByRole('button', { name: t('map:picker.title') }).click();
  await captureState(page, 'pin-offline', t('map:picker.failureMessage'));
});

test('the locality picker', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  const searchField = page.getByRole('searchbox');
  await openNewListingEditor(page, t);
  await page.getByRole('button', { name: t('listingEditor:location.chooseNearestTown') }).click();
  await captureState(page, 'locality-picker', t('localities:promptTitle'));

  const releaseGeocoder = await device.delayRoute('GET /geocode');
  await searchField.fill('santiago');
  await captureState(page, 'locality-picker-loading', page.getByRole('progressbar'));
  await releaseGeocoder();
  await captureState(
    page,
    'locality-picker-results',
    page.getByRole('button', { name: /^Santiago/ }),
  );
  await searchField.fill('zzqqxx');
  await captureState(page, 'locality-picker-empty', t('localities:emptyTitle'));
  await device.failRoute('GET /geocode');
  await searchField.fill('jacmel');
  await captureState(page, 'locality-picker-error', t('ui:errorTitle'));
});

test('an existing listing', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  const { id } = await createListing(owner, { name: 'Kay Manman', address: BUSINESS_ADDRESS });
  await createListing(owner, { name: BUSINESS_NAME, address: BUSINESS_ADDRESS });
  await backend.runSql("UPDATE listings SET status = 'active', verified = true");
  const device = await openDevice({ user: owner });
  const { page } = device;
  await openMyListings(page, t);

  const restoreListing = await device.failRoute('GET /listings/*');
  const releaseListing = await device.delayRoute('GET /listings/*');
  await getButton(page, t('listingEditor:myListings.edit', { name: 'Kay Manman' })).click();
  await captureState(page, 'loading', page.getByRole('progressbar'));
  await releaseListing();
  await captureState(page, 'error', t('ui:errorTitle'));
  await restoreListing();
  await owner.api.DELETE('/listings/{id}', { params: { path: { id } } });
  await getButton(page, t('common:actions.retry')).click();
  await captureState(page, 'gone', t('listings:detail.goneTitle'));

  await getButton(page, t('ui:goBack')).click();
  await getButton(page, t('listingEditor:myListings.edit', { name: BUSINESS_NAME })).click();
  await page.getByRole('textbox', { name: t('listingEditor:about.name') }).fill(LONG_BUSINESS_NAME);
  await captureScrolledState(page, 'renamed', t('listingEditor:about.name'));
  await getButton(page, t('common:actions.save')).click();
  await captureState(page, 'rename-confirmation', page.getByRole('alertdialog'));
});
