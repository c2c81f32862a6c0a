import { createListing } from '../../dev/seed/directory';
import { captureLoadStates, test } from '../support';
import { captureScrolledState, captureState } from '../support/captureState';
import { getButton } from '../support/directory';
import {
  BUSINESS_ADDRESS,
  BUSINESS_NAME,
  LONG_BUSINESS_NAME,
  openMyListings,
} from '../support/listingEditor';

test('without listings', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  await captureLoadStates(device, t, {
    name: 'my-listings',
    endpoint: 'GET /me/listings',
    openScreen: () => openMyListings(page, t),
  });
  await captureState(page, 'empty', t('listingEditor:myListings.emptyTitle'));
});

test('each status', async ({ backend, openDevice, t }) => {
  const owner = await backend.createUser();
  for (const [status, fields] of [
    ['hidden', { name: 'Lakay Transfè', category: 'professional_service' }],
    ['pending', { name: LONG_BUSINESS_NAME, category: 'shop', address: 'Croix-des-Bouquets' }],
    ['rejected', { name: 'Bèl Très Studio', category: 'salon' }],
    ['active', { name: BUSINESS_NAME }],
  ] as const) {
    const { id } = await createListing(owner, { address: BUSINESS_ADDRESS, ...fields });
    await backend.runSql('UPDATE listings SET status = $1, verified = $2 WHERE id = $3', [
      status,
      status === 'active',
      id,
    ]);
  }
  await backend.runSql(
    "UPDATE listing_details SET rejection_reason = 'Please add the suite number.'",
  );
  const device = await openDevice({ user: owner });
  const { page } = device;

  await openMyListings(page, t);
  await captureState(
    page,
    'my-listings',
    getButton(page, t('listingEditor:myListings.edit', { name: BUSINESS_NAME })),
  );
  await device.setOffline(true);
  await captureState(page, 'offline', t('ui:offlineTitle'));
  await captureScrolledState(page, 'rejected', 'Bèl Très Studio');
  await captureScrolledState(page, 'pending-long-name', LONG_BUSINESS_NAME);
  await getButton(
    page,
    t('listingEditor:myListings.options', { name: LONG_BUSINESS_NAME }),
  ).click();
  await page.getByRole('menuitem', { name: t('common:actions.delete') }).click();
  await captureState(page, 'delete', page.getByRole('alertdialog'));
  await getButton(page, t('common:actions.cancel')).click();
  await captureScrolledState(page, 'hidden', 'Lakay Transfè');
});
