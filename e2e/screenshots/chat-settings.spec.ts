import { captureLoadStates, captureScreen, readBody, test } from '../support';
import { openSettings } from '../support/account';
import { captureState } from '../support/captureState';
import { ChatPage } from '../support/ChatPage';

test.use({ seeded: true });

test('chat settings and hidden chats', async ({ backend, openDevice, t }) => {
  const user = await backend.signInMember('owner', { inviteGateOn: true });
  const [conversation] = (await readBody(user.api.GET('/conversations'))).items;
  const params = { path: { id: conversation!.id } };
  await user.api.PATCH('/conversations/{id}', { params, body: { hidden: true } });
  const device = await openDevice({ user });
  const { page } = device;
  const chat = new ChatPage(page, t);

  await openSettings(page, t);
  const regenerateButton = chat.getButton('chat:settings.regenerate');
  await regenerateButton.evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'settings');

  await regenerateButton.click();
  await captureState(page, 'new-code-confirmation', page.getByRole('alertdialog'));
  await chat.getButton('common:actions.cancel').click();

  await captureLoadStates(device, t, {
    name: 'hidden',
    endpoint: 'GET /conversations',
    openScreen: () => chat.getButton('chat:hidden.title').click(),
  });
  const restoreButton = chat.getButton('chat:hidden.restoreNamed', { name: conversation!.name });
  await captureState(page, 'hidden', restoreButton);

  await restoreButton.click();
  await captureState(page, 'hidden-empty', t('chat:hidden.emptyTitle'));
});
