import { captureLoadStates, captureScreen, expect, test } from '../support';
import { fillField } from '../support/account';
import { captureState } from '../support/captureState';
import { ChatPage } from '../support/ChatPage';
import { LONG_USER_NAME } from '../support/community';
import { LONG_GROUP_NAME } from '../support/conversations';

test.use({ seeded: true });

test('new group', async ({ backend, openDevice, t }) => {
  const user = await backend.signInMember('member', { displayName: LONG_USER_NAME });
  const device = await openDevice({ user });
  const { page } = device;
  const chat = new ChatPage(page, t);
  const inviteeNames = ['Mirlande Joseph', 'Wilner Pierre'];

  await chat.getButton('navigation:add.label').click();
  await page.getByRole('button', { name: t('navigation:add.group') }).click();
  await chat.getButton('chat:group.invite').click();
  for (const name of inviteeNames) await page.getByRole('checkbox', { name }).click();
  await captureScreen(page, 'member-picker');

  await chat.getButton('common:actions.done').click();
  await chat.getButton('chat:group.create').click();
  await captureState(page, 'new-group-invalid', t('common:validation.required'));

  for (const name of inviteeNames) await chat.getButton('chat:group.removeNamed', { name }).click();
  await fillField(page, t('chat:group.name'), LONG_GROUP_NAME);
  const releaseCreation = await device.delayRoute('POST /conversations/group');
  await chat.getButton('chat:group.create').click();
  await captureScreen(page, 'new-group-submitting');

  await releaseCreation();
  await captureState(page, 'new-group-created', t('chat:history.aloneTitle'));

  await chat.getButton('chat:group.info').click();
  await captureState(page, 'info-long-name', chat.getButton('chat:group.edit'));
});

test('group info', async ({ backend, openDevice, t }) => {
  const invitee = await backend.createUser({ displayName: 'Michel Auguste', inviteGateOn: true });
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  const chat = new ChatPage(page, t);
  await chat.openChat('Flatbush Neighbors');

  await captureLoadStates(device, t, {
    name: 'info',
    endpoint: 'GET /conversations/*/participants',
    openScreen: () => chat.getButton('chat:group.info').click(),
  });
  const removeButton = chat.getButton('chat:group.removeNamed', { name: 'Mikaël Désir' });
  await removeButton.scrollIntoViewIfNeeded();
  await captureScreen(page, 'info');

  await removeButton.click();
  await captureState(page, 'remove-confirmation', page.getByRole('alertdialog'));
  await chat.getButton('common:actions.cancel').click();

  await chat.getButton('chat:group.edit').click();
  await expect(page.getByRole('textbox', { name: t('chat:group.name') })).toBeInViewport();
  await captureScreen(page, 'edit');
  await chat.getButton('common:actions.close').click();

  await chat.getButton('chat:group.invite').click();
  await page.getByRole('searchbox', { name: t('chat:picker.search') }).fill('Mi');
  await page.getByRole('checkbox', { name: invitee.displayName }).click();
  await chat.getButton('chat:group.addCount', { count: 1 }).click();
  await expect(page.getByRole('alert')).toContainText(invitee.displayName);
  await captureScreen(page, 'invite-refused');
  await chat.getButton('common:actions.close').click();

  await chat.getButton('chat:group.leave').click();
  await captureState(page, 'leave-confirmation', page.getByRole('alertdialog'));
});
