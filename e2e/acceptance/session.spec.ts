import { expect, test } from '../support';
import { signOut } from '../support/account';

test('the session survives an offline restart', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser() });

  await device.restart({ offline: true });

  await expect(device.page.getByRole('tab', { name: t('navigation:tabs.Profile') })).toBeVisible();
});

test('an offline sign-out ends the server’s session after a restart', async ({
  backend,
  openDevice,
  t,
}) => {
  const device = await openDevice({ user: await backend.createUser() });
  const listDevices = () => backend.runSql('SELECT session_id FROM devices');
  await expect.poll(listDevices).toHaveLength(1);
  await device.setOffline(true);
  await signOut(device.page, t);

  await device.restart();

  await expect.poll(listDevices).toHaveLength(0);
});
