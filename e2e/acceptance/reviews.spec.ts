import type { Page } from '@playwright/test';

import { approveListing, createListing } from '../../dev/seed/directory';
import { expect, test, type TestBackend } from '../support';
import { pressButton } from '../support/account';
import { fillReview } from '../support/reviews';

const NAME = 'Ti Chodyè Kitchen';
const REVIEW_TEXT = 'Griyo a te bon anpil.';

async function createActiveListing(backend: TestBackend) {
  const owner = await backend.createUser();
  const listing = await createListing(owner, { name: NAME, address: 'Flatbush, Brooklyn' });
  await approveListing(await backend.createModerator(), listing);
  return { owner, params: { path: { id: listing.id } } };
}

async function openReviewForm(page: Page) {
  await page.getByRole('button', { name: new RegExp(`^${NAME}`) }).click();
  await pressButton(page, 'Write review');
}

test('check 6: a 4-star and a 2-star review show 3.0 (2)', async ({ backend, openDevice, t }) => {
  await createActiveListing(backend);

  for (const [stars, expectedRating] of [
    [4, '4.0 (1)'],
    [2, '3.0 (2)'],
  ] as const) {
    const { page } = await openDevice({ user: await backend.createUser() });
    await openReviewForm(page);
    await fillReview(page, t, stars, REVIEW_TEXT);
    await pressButton(page, t('reviews:form.submit'));
    await pressButton(page, t('common:actions.back'));

    await expect(page.getByText(expectedRating)).toBeVisible();
  }
});

test('a review that fails offline keeps its draft across a restart', async ({
  backend,
  openDevice,
  t,
}) => {
  await createActiveListing(backend);
  const device = await openDevice({ user: await backend.createUser() });
  const { page } = device;
  await openReviewForm(page);
  await fillReview(page, t, 5, REVIEW_TEXT);
  await device.setOffline(true);
  await pressButton(page, t('reviews:form.submit'));
  await expect(page.getByRole('alert')).toContainText(t('common:errors.network'));

  await device.restart();
  await openReviewForm(page);

  await expect(page.getByRole('textbox', { name: t('reviews:form.text') })).toHaveValue(
    REVIEW_TEXT,
  );
});

test('the owner replies to a review', async ({ backend, openDevice, t }) => {
  const { owner, params } = await createActiveListing(backend);
  const reviewer = await backend.createUser();
  await reviewer.api.PUT('/listings/{id}/review', {
    params,
    body: { stars: 4, text: REVIEW_TEXT },
  });
  const { page } = await openDevice({ user: owner });
  await page.getByRole('button', { name: new RegExp(`^${NAME}`) }).click();

  await pressButton(page, t('reviews:reply.add'));
  await page.getByRole('textbox', { name: t('reviews:reply.text') }).fill('Mèsi anpil!');
  await pressButton(page, t('reviews:reply.submit'));

  await expect(page.getByText(t('reviews:reply.title'))).toBeVisible();
});
