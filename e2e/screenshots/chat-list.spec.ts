import { captureLoadStates, captureScreen, expect, test } from '../support';
import { captureState } from '../support/captureState';
import { ChatPage } from '../support/ChatPage';
import { connectUser, createDirectChat, postMessage } from '../support/conversations';

test('first visit', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.createUser({ tutorialsSeen: [] }) });
  const { page } = device;
  const chat = new ChatPage(page, t);

  async function completeTutorial() {
    await chat.openMessages();
    for (const name of ['reply', 'actions', 'mention', 'offline', 'privacy']) {
      await page.getByRole('heading', { name: t(`tutorial:pages.${name}.title`) }).waitFor();
      await captureScreen(page, `tutorial-${name}`);
      await chat.getButton(name === 'privacy' ? 'tutorial:finish' : 'common:actions.next').click();
    }
  }

  await captureLoadStates(device, t, {
    name: 'messages',
    endpoint: 'GET /conversations',
    openScreen: completeTutorial,
  });
  await captureState(page, 'messages-empty', t('chat:list.empty.all.title'));

  await captureLoadStates(device, t, {
    name: 'new-chat',
    endpoint: 'GET /users/*/following',
    openScreen: () => chat.getButton('chat:newChat.title').first().click(),
  });
  await captureState(page, 'new-chat-empty', t('community:search.promptTitle'));
});

test.describe('with seed data', () => {
  test.use({ seeded: true });

  test('conversation list', async ({ backend, openDevice, t }) => {
    const user = await backend.signInMember('member');
    const wilner = await backend.signInMember('wilner');
    const disconnectWilner = await connectUser(wilner);
    const device = await openDevice({ user });
    const { page } = device;
    const chat = new ChatPage(page, t);
    const searchField = page.getByRole('searchbox', { name: t('chat:list.search') });

    await chat.openMessages();
    await expect(chat.getRow('Flatbush Neighbors')).toBeVisible();
    await postMessage(wilner, await createDirectChat(wilner, user), 'Ou la?');
    await expect(page.getByRole('img', { name: t('ui:online') })).toBeVisible();
    await captureState(page, 'messages', 'Ou la?');
    disconnectWilner();

    await chat.openMenu(chat.getRow(wilner.displayName));
    await expect(chat.getButton('chat:hidden.hide')).toBeInViewport();
    await captureScreen(page, 'messages-menu');
    await chat.getButton('chat:list.markRead').click();

    await searchField.fill('Toussaint');
    await captureState(page, 'messages-no-match', t('chat:list.empty.search.title'));

    await searchField.clear();
    await device.setOffline(true);
    await captureState(page, 'messages-offline', t('ui:offlineTitle'));

    await page.routeWebSocket(/\/ws\b/, (socket) => socket.close());
    await device.restart();
    await chat.openMessages();
    await captureState(page, 'messages-connecting', t('chat:status.connecting'));
  });

  test('new chat', async ({ backend, openDevice, t }) => {
    const peer = await backend.createUser({ displayName: 'Yolette Auguste', inviteGateOn: true });
    const { page } = await openDevice({ user: await backend.signInMember('member') });
    const chat = new ChatPage(page, t);

    await chat.openMessages();
    await chat.getButton('chat:newChat.title').click();
    await captureState(page, 'new-chat', t('chat:newChat.contacts'));

    await page.getByRole('searchbox', { name: t('chat:picker.search') }).fill('Yolette');
    await chat.getRow(peer.displayName).click();
    await page.getByRole('textbox', { name: t('chat:invitePrompt.label') }).fill('AAAA 3333');
    await chat.getButton('chat:invitePrompt.submit').click();
    await captureState(page, 'invite-code', page.getByRole('alert'));
  });
});
