import { expect, test } from '../support';

test('the session survives an offline restart', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });

  await device.restart({ offline: true });

  await expect(device.page.getByRole('tab', { name: t('navigation:tabs.Profile') })).toBeVisible();
});
