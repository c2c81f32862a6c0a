import { sendFrameOnce } from '../../dev/seed/chatSocket';
import { captureScreen, expect, readBody, test } from '../support';
import { ChatPage } from '../support/ChatPage';
import { createDirectChat, createGroup, postMessage } from '../support/conversations';
import { choosePhotos } from '../support/uploads';

test.use({ seeded: true });

const GROUP_NAME = 'Flatbush Neighbors';
const LONG_NAME = 'Association des infirmières et des infirmiers haïtiens du grand Montréal-Nord';

test('conversation list', async ({ backend, openDevice, t }) => {
  const user = await backend.signInMember('member');
  const wilner = await backend.signInMember('wilner');
  const { page } = await openDevice({ user });
  const chat = new ChatPage(page, t);

  await chat.openMessages();
  await expect(chat.getRow(GROUP_NAME)).toBeVisible();
  const conversationId = await createDirectChat(wilner, user);
  await postMessage(wilner, conversationId, 'Ou la?');
  await expect(page.getByText('Ou la?')).toBeVisible();
  await captureScreen(page, 'messages');

  await chat.openMenu(chat.getRow(wilner.displayName));
  await expect(chat.getButton('chat:hidden.hide')).toBeInViewport();
  await captureScreen(page, 'messages-menu');
  await chat.getButton('chat:hidden.hide').click();

  await page.getByRole('searchbox', { name: t('chat:list.search') }).fill('Toussaint');
  await expect(page.getByText(t('chat:list.empty.search.title'))).toBeVisible();
  await captureScreen(page, 'messages-no-match');
});

test('first visit, loading, error and empty lists', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser({ tutorialsSeen: [] }) });
  const { page } = device;
  const chat = new ChatPage(page, t);
  const restoreList = await device.failRoute('GET /conversations', 500);
  const releaseList = await device.delayRoute('GET /conversations');

  await chat.openMessages();
  for (const name of ['reply', 'actions', 'mention', 'offline', 'privacy']) {
    await expect(
      page.getByRole('heading', { name: t(`tutorial:pages.${name}.title`) }),
    ).toBeVisible();
    await captureScreen(page, `tutorial-${name}`);
    await chat.getButton(name === 'privacy' ? 'tutorial:finish' : 'common:actions.next').click();
  }
  await captureScreen(page, 'messages-loading');

  await releaseList();
  await expect(chat.getButton('common:actions.retry')).toBeVisible();
  await captureScreen(page, 'messages-error');

  await restoreList();
  await chat.getButton('common:actions.retry').click();
  await expect(page.getByText(t('chat:list.empty.all.title'))).toBeVisible();
  await captureScreen(page, 'messages-empty');

  await chat.getButton('chat:newChat.title').first().click();
  await expect(page.getByText(t('chat:picker.noContacts.title'))).toBeVisible();
  await captureScreen(page, 'new-chat-empty');
});

test('group chat', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.signInMember('member') });
  const chat = new ChatPage(page, t);

  await chat.openChat(GROUP_NAME);
  await expect(page.getByText(t('chat:history.unreadMarker'))).toBeInViewport();
  await captureScreen(page, 'group-chat');

  await chat.openMenu(chat.getBubble('Here is the menu'));
  await expect(chat.getButton('chat:message.forward')).toBeInViewport();
  await captureScreen(page, 'message-menu');

  await chat.getButton('chat:message.forward').click();
  await page.getByRole('checkbox', { name: 'Mirlande Joseph' }).click();
  await captureScreen(page, 'forward');
  await chat.getButton('common:actions.close').click();

  await chat.composer.pressSequentially('Thanks @Mi');
  await expect(chat.getButton('chat:composer.mention', { name: 'Mirlande Joseph' })).toBeVisible();
  await captureScreen(page, 'mention-picker');

  await chat.getButton('chat:group.info').click();
  await expect(chat.getButton('chat:group.edit')).toBeVisible();
  await captureScreen(page, 'group-info');

  await chat.getButton('chat:group.edit').click();
  await expect(page.getByRole('textbox', { name: t('chat:group.name') })).toBeInViewport();
  await captureScreen(page, 'group-edit');
  await chat.getButton('common:actions.close').click();

  const { displayName } = await backend.createUser({
    displayName: 'Michel Auguste',
    inviteGateOn: true,
  });
  await chat.getButton('chat:group.invite').click();
  await page.getByRole('searchbox', { name: t('chat:picker.search') }).fill('Mi');
  await page.getByRole('checkbox', { name: displayName }).click();
  await chat.getButton('chat:group.addCount', { count: 1 }).click();
  await expect(page.getByRole('alert')).toContainText(displayName);
  await captureScreen(page, 'group-invite-refused');
  await chat.getButton('common:actions.close').click();

  await chat.getButton('chat:group.leave').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'group-leave');
});

test('direct chat', async ({ backend, openDevice, t }) => {
  const user = await backend.signInMember('member');
  const owner = await backend.signInMember('owner');
  const device = await openDevice({ user });
  const { page } = device;
  const chat = new ChatPage(page, t);

  await chat.openChat(owner.displayName);
  await chat.selectAction('works for us', 'chat:message.reply');
  await chat.getButton('chat:composer.attach').click();
  await choosePhotos(page, t, 3);
  await expect(chat.getButton('common:actions.send')).toBeEnabled();
  await captureScreen(page, 'composer-reply');

  await device.setOffline(true);
  await chat.sendMessage('Men nap yo');
  await expect(chat.getStatus('Men nap yo', 'sending')).toBeInViewport();
  await captureScreen(page, 'chat-offline');

  await device.setOffline(false);
  await expect(chat.getStatus('Men nap yo', 'sent')).toBeVisible();
  await chat.selectAction('Men nap yo', 'common:actions.edit');
  await captureScreen(page, 'composer-edit');
  await chat.getButton('chat:composer.cancelEdit').click();

  await chat.getButton('ui:photoPosition', { position: 3, total: 3 }).click();
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
  await captureScreen(page, 'photo-viewer');
  await chat.getButton('common:actions.close').click();

  await device.setOffline(true);
  await chat.sendMessage('Ou wè yo?');
  await owner.api.PUT('/blocks/{userId}', { params: { path: { userId: user.id } } });
  await device.setOffline(false);
  await expect(chat.getStatus('Ou wè yo?', 'failed')).toBeVisible();
  await expect(page.getByText(t('chat:direct.unavailable'))).toBeVisible();
  await captureScreen(page, 'chat-unavailable');

  await chat.goBack();
  await device.setOffline(true);
  await captureScreen(page, 'messages-offline');
});

test('chat that loads, fails, is empty, scrolls and is gone', async ({
  backend,
  openDevice,
  t,
}) => {
  const user = await backend.createUser();
  const admin = await backend.signInMember('rose');
  const conversationId = await createGroup(admin, LONG_NAME, [user]);
  const device = await openDevice({ user });
  const { page } = device;
  const chat = new ChatPage(page, t);
  const restoreHistory = await device.failRoute('GET /conversations/*/messages', 500);
  const releaseHistory = await device.delayRoute('GET /conversations/*/messages');

  await chat.openChat(LONG_NAME);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');

  await releaseHistory();
  await expect(chat.getButton('common:actions.retry')).toBeVisible();
  await captureScreen(page, 'chat-error');

  await restoreHistory();
  await expect(page.getByRole('heading', { name: t('chat:history.emptyTitle') })).toBeVisible();
  await captureScreen(page, 'chat-empty');

  const firstId = await postMessage(admin, conversationId, 'Rankont lan ap fèt jedi a 6è.');
  for (let index = 1; index <= 24; index += 1) {
    await postMessage(index % 3 === 0 ? user : admin, conversationId, `Kesyon ${index}`);
  }
  await postMessage(user, conversationId, 'M ap la!', firstId);
  await chat.getBubble('M ap la!').getByRole('button').click();
  await expect(chat.getButton('chat:history.jumpToLatest')).toBeVisible();
  await postMessage(admin, conversationId, 'Mèsi');
  await expect(chat.getButton('chat:history.jumpToLatest')).toContainText('1');
  await captureScreen(page, 'chat-scrolled');

  await admin.api.DELETE('/conversations/{id}/participants/{userId}', {
    params: { path: { id: conversationId, userId: user.id } },
  });
  await expect(page.getByText(t('chat:gone.title'))).toBeVisible();
  await captureScreen(page, 'chat-gone');
});

test('new chat and new group', async ({ backend, openDevice, t }) => {
  const { displayName } = await backend.createUser({
    displayName: 'Yolette Auguste',
    inviteGateOn: true,
  });
  const { page } = await openDevice({ user: await backend.signInMember('member') });
  const chat = new ChatPage(page, t);
  const searchField = page.getByRole('searchbox', { name: t('chat:picker.search') });

  await chat.openMessages();
  await chat.getButton('chat:newChat.title').click();
  await expect(page.getByText(t('chat:newChat.contacts'))).toBeVisible();
  await captureScreen(page, 'new-chat');

  await searchField.fill('Yolette');
  await chat.getRow(displayName).click();
  await page.getByRole('textbox', { name: t('chat:invitePrompt.label') }).fill('AAAA 3333');
  await chat.getButton('chat:invitePrompt.submit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'invite-code');
  await chat.getButton('common:actions.close').click();

  await searchField.clear();
  await chat.getRow(t('chat:group.new')).click();
  await chat.getButton('chat:group.invite').click();
  await page.getByRole('checkbox', { name: 'Mirlande Joseph' }).click();
  await page.getByRole('checkbox', { name: 'Wilner Pierre' }).click();
  await captureScreen(page, 'member-picker');

  await chat.getButton('common:actions.done').click();
  await chat.getButton('chat:group.create').click();
  await expect(page.getByText(t('common:validation.required'))).toBeVisible();
  await captureScreen(page, 'new-group-invalid');
});

test('chat settings and hidden chats', async ({ backend, openDevice, t }) => {
  const user = await backend.signInMember('owner', { inviteGateOn: true });
  const [conversation] = (await readBody(user.api.GET('/conversations'))).items;
  const params = { path: { id: conversation!.id } };
  await user.api.PATCH('/conversations/{id}', { params, body: { hidden: true } });
  const { page } = await openDevice({ user });
  const chat = new ChatPage(page, t);

  await page.getByRole('tab', { name: t('navigation:tabs.Profile') }).click();
  await chat.getButton('settings:title').first().click();
  await chat
    .getButton('chat:settings.regenerate')
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'settings');

  await chat.getButton('chat:hidden.title').click();
  const restoreButton = chat.getButton('chat:hidden.restoreNamed', { name: GROUP_NAME });
  await expect(restoreButton).toBeVisible();
  await captureScreen(page, 'hidden');

  await restoreButton.click();
  await expect(page.getByText(t('chat:hidden.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'hidden-empty');
});

test('typing, a draft link preview and reconnecting', async ({ backend, openDevice, t }) => {
  const user = await backend.signInMember('member');
  const wilner = await backend.signInMember('wilner');
  const conversationId = await createDirectChat(wilner, user);
  const device = await openDevice({ user });
  const { page } = device;
  const chat = new ChatPage(page, t);
  await chat.openChat(wilner.displayName);

  // The server previews public sites only, and the suite contacts none.
  const url = 'https://tichodye.example/menu';
  await page.route('**/link-preview', (route) =>
    route.fulfill({
      json: { preview: { url, title: 'Catering menu', image: null }, token: 'unused' },
    }),
  );
  await chat.composer.fill(url);
  await expect(page.getByText('Catering menu')).toBeVisible();
  await captureScreen(page, 'composer-link-preview');

  await sendFrameOnce(wilner, 'pong', { type: 'typing', conversationId }, { type: 'ping' });
  await expect(page.getByText(t('chat:status.typing')).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'chat-typing');

  await page.routeWebSocket(/\/ws\b/, (socket) => socket.close());
  await device.restart();
  await chat.openMessages();
  await expect(page.getByText(t('chat:status.connecting'))).toBeVisible();
  await captureScreen(page, 'messages-connecting');
});
