import { captureLoadStates, openTab, test } from '../support';
import { captureState } from '../support/captureState';
import { getListingButton } from '../support/directory';

test.use({ seeded: true });

test('My reviews', async ({ backend, openDevice, t }) => {
  const member = await backend.signInMember('member');
  await backend.runSql("UPDATE listings SET status = 'hidden' WHERE name = 'Lakou Botanica'");
  await backend.runSql(
    "UPDATE reviews SET status = 'hidden' WHERE author_id = $1 AND listing_id IN (SELECT id FROM listings WHERE status = 'hidden')",
    [member.id],
  );
  const device = await openDevice({ user: member });
  const { page } = device;
  await openTab(page, t, 'Profile');

  await captureLoadStates(device, t, {
    name: 'my-reviews',
    endpoint: 'GET /me/reviews',
    openScreen: () => page.getByRole('button', { name: t('profile:myReviews') }).click(),
  });
  await captureState(page, 'my-reviews', getListingButton(page, 'Zanmi Shipping'));
  await device.setOffline(true);
  await captureState(page, 'offline', t('ui:offlineTitle'));

  await backend.runSql('DELETE FROM reviews WHERE author_id = $1', [member.id]);
  await device.setOffline(false);
  await captureState(page, 'empty', t('reviews:own.emptyTitle'));
});
