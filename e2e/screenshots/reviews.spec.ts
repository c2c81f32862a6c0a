import { captureLoadStates, captureScreen, expect, test } from '../support';
import { captureScrolledState, captureState } from '../support/captureState';
import { getButton, openListing } from '../support/directory';
import { BUSINESS_NAME } from '../support/listingEditor';
import { fillReview } from '../support/reviews';

test.use({ seeded: true });

test('a member writes a review', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  const writeButton = getButton(page, t('listings:detail.writeReview'));
  const submitButton = getButton(page, t('reviews:form.submit'));
  const releaseSummary = await device.delayRoute('GET /listings/*/review-summary');
  await openListing(page, t, BUSINESS_NAME);

  await writeButton.click();
  await captureState(page, 'form-loading', page.getByRole('progressbar'));
  await releaseSummary();
  await submitButton.click();
  await captureState(page, 'form-invalid', t('reviews:form.starsRequired'));
  await fillReview(page, t, 5, 'The soup joumou tastes like New Year’s Day at home.');
  await captureScreen(page, 'form');

  const restoreReview = await device.failRoute('PUT /listings/*/review');
  await submitButton.click();
  await captureState(page, 'form-failed', t('common:errors.network'));
  await restoreReview();
  await getButton(page, t('common:actions.close')).click();
  await writeButton.click();
  await captureState(page, 'form-draft', t('reviews:form.draftRestored'));

  await submitButton.click();
  await captureState(page, 'posted', t('reviews:form.saved'));
  await getButton(page, t('listings:detail.editReview')).click();
  await expect(page.getByText(t('reviews:form.saved'))).toBeHidden();
  await captureScreen(page, 'form-edit');
  await getButton(page, t('reviews:delete.action')).click();
  await captureState(page, 'delete', page.getByRole('alertdialog'));
});

test('all reviews', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;

  await captureLoadStates(device, t, {
    name: 'reviews',
    endpoint: 'GET /listings/*/reviews',
    openScreen: async () => {
      await openListing(page, t, BUSINESS_NAME);
      await page.getByRole('link', { name: /4[.,]7/ }).click();
    },
  });
  await expect(getButton(page, t('reviews:options'))).toBeVisible();
  await captureScrolledState(page, 'reviews', t('reviews:count', { count: 12 }), 300);
  await device.setOffline(true);
  await captureScrolledState(page, 'reviews-offline', t('ui:offlineTitle'), 60);
  const restoreReviews = await device.failRoute('GET /listings/*/reviews');
  await device.setOffline(false);
  await captureScrolledState(page, 'reviews-unreachable', t('listings:unreachable'), 60);

  await restoreReviews();
  await backend.runSql("UPDATE listings SET status = 'hidden' WHERE name = $1", [BUSINESS_NAME]);
  await getButton(page, t('common:actions.retry')).click();
  await captureState(page, 'reviews-gone', t('listings:detail.goneTitle'));
});

test('an owner replies', async ({ backend, openDevice, t }) => {
  const owner = await backend.signInMember('owner');
  const { id: userId } = await backend.signInMember('nadege');
  await owner.api.PUT('/blocks/{userId}', { params: { path: { userId } } });
  const { page } = await openDevice({ user: owner });
  await openListing(page, t, BUSINESS_NAME);
  await getButton(page, t('common:actions.seeAll')).click();
  await captureState(page, 'reviews-owner', getButton(page, t('reviews:reply.edit')));
  await captureScrolledState(page, 'reviews-blocked', t('reviews:placeholder'), 60);

  await getButton(page, t('reviews:reply.add')).click();
  await captureState(page, 'reply', t('reviews:reply.hint'));
  await getButton(page, t('reviews:reply.submit')).click();
  await captureState(page, 'reply-invalid', page.getByRole('alert'));
});
