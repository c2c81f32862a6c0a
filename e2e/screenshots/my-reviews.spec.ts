import { openTab, test } from '../support';
import { captureState } from '../support/captureState';
import { getButton, getListingButton } from '../support/directory';

test.use({ seeded: true });

test('My reviews', async ({ backend, openDevice, t }) => {
  const member = await backend.signInMember('member');
  await backend.runSql("UPDATE listings SET status = 'hidden' WHERE name = 'Lakou Botanica'");
  const device = await openDevice({ user: member });
  const { page } = device;
  const restoreReviews = await device.failRoute('GET /me/reviews');
  const releaseReviews = await device.delayRoute('GET /me/reviews');
  await openTab(page, t, 'Profile');

  await page.getByRole('button', { name: t('profile:myReviews') }).click();
  await captureState(page, 'loading', page.getByRole('progressbar'));
  await releaseReviews();
  await captureState(page, 'error', t('ui:errorTitle'));
  await restoreReviews();
  await getButton(page, t('common:actions.retry')).click();
  await captureState(page, 'my-reviews', getListingButton(page, 'Zanmi Shipping'));
  await device.setOffline(true);
  await captureState(page, 'offline', t('ui:offlineTitle'));

  await backend.runSql('DELETE FROM reviews WHERE author_id = $1', [member.id]);
  await device.setOffline(false);
  await captureState(page, 'empty', t('reviews:own.emptyTitle'));
});
