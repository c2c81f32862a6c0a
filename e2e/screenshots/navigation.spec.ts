import { captureScreen, captureWithHeading, expect, openTab, test } from '../support';
import { pressButton } from '../support/account';

test('add sheet', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser() });

  await page.getByRole('button', { name: t('navigation:add.label'), exact: true }).click();

  await expect(page.getByText(t('navigation:add.title'))).toBeInViewport();
  await captureScreen(page, 'add-sheet');
});

test('crash screen', async ({ backend, openDevice, t }) => {
  const { page, consoleProblems } = await openDevice({ user: await backend.createUser() });
  await page.route('**/me/reviews*', (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await openTab(page, t, 'Profile');

  await pressButton(page, t('profile:myReviews'));

  await captureWithHeading(page, t('ui:crashTitle'), 'crash');
  // React logs the error that the boundary caught.
  expect(consoleProblems.splice(0)).toEqual([expect.stringContaining('TypeError')]);
});
