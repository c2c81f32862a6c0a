import { captureScreen, expect, test } from '../support';
import { pressButton } from '../support/account';
import { fillReview, openTab } from '../support/community';

test.use({ seeded: true });

test('a member reads and writes reviews', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  await page.getByRole('searchbox').fill('chodye');
  await page.getByRole('button', { name: /^Ti Chodyè Kitchen/ }).click();
  await pressButton(page, t('common:actions.seeAll'));
  await expect(page.getByRole('button', { name: t('reviews:options') }).first()).toBeInViewport();
  await captureScreen(page, 'reviews');

  await pressButton(page, t('reviews:write'));
  await pressButton(page, t('reviews:form.submit'));
  await expect(page.getByText(t('reviews:form.starsRequired'))).toBeVisible();
  await captureScreen(page, 'form-invalid');

  await fillReview(page, t, 5, 'The soup joumou tastes like New Year’s Day at home.');
  await captureScreen(page, 'form');

  await device.failRoute('PUT /listings/*/review');
  await pressButton(page, t('reviews:form.submit'));
  await expect(page.getByText(t('common:errors.network'))).toBeVisible();
  await captureScreen(page, 'form-failed');

  await device.restart();
  await openTab(page, t, 'Profile');
  await pressButton(page, t('profile:myReviews'));
  await expect(
    page.getByRole('button', { name: t('reviews:delete.action') }).first(),
  ).toBeVisible();
  await captureScreen(page, 'my-reviews');
});

test('an owner replies', async ({ backend, openDevice, t }) => {
  const owner = await backend.signInMember('owner');
  await backend.runSql('DELETE FROM reviews WHERE author_id = $1', [owner.id]);
  const device = await openDevice({ user: owner });
  const { page } = device;
  await page.getByRole('searchbox').fill('chodye');
  await page.getByRole('button', { name: /^Ti Chodyè Kitchen/ }).click();
  await page
    .getByRole('button', { name: t('reviews:reply.add'), exact: true })
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: t('reviews:reply.text') })).toBeVisible();
  await captureScreen(page, 'reply');

  await device.restart();
  await openTab(page, t, 'Profile');
  await pressButton(page, t('profile:myReviews'));
  await expect(page.getByText(t('reviews:own.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'my-reviews-empty');
});
