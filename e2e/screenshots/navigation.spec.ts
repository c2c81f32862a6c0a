import { captureScreen, expect, test } from '../support';

test('add sheet', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.createUser() });

  await page.getByRole('button', { name: t('navigation:add.label'), exact: true }).click();

  await expect(page.getByText(t('navigation:add.title'))).toBeInViewport();
  await captureScreen(page, 'add-sheet');
});
