import { sendFrameOnce } from '../../dev/seed/chatSocket';
import { captureScreen, expect, test } from '../support';
import { captureState } from '../support/captureState';
import { ChatPage } from '../support/ChatPage';
import { LONG_USER_NAME } from '../support/community';
import {
  createDirectChat,
  createGroup,
  LONG_GROUP_NAME,
  postMessage,
} from '../support/conversations';

const LONG_MESSAGE =
  'Le formulaire est sur https://example.org/adhesions/renouvellement-annuel/formulaire-2026. Apportez une pièce d’identité !';

test('a chat loads, fails, is empty, scrolls and is gone', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const admin = await backend.createUser({ displayName: 'Rose Saint-Fleur' });
  const conversationId = await createGroup(admin, 'Konpa Laval', [user]);
  const device = await openDevice({ user });
  const { page } = device;
  const chat = new ChatPage(page, t);
  const restoreHistory = await device.failRoute('GET /conversations/*/messages', 500);
  const releaseHistory = await device.delayRoute('GET /conversations/*/messages');

  await chat.openChat('Konpa Laval');
  await captureState(page, 'loading', page.getByRole('progressbar'));

  await releaseHistory();
  await captureState(page, 'error', chat.getButton('common:actions.retry'));

  await restoreHistory();
  await captureState(
    page,
    'empty',
    page.getByRole('heading', { name: t('chat:history.emptyTitle') }),
  );

  const firstId = await postMessage(admin, conversationId, 'Rankont lan ap fèt jedi a 6è.');
  for (let index = 1; index <= 24; index += 1) {
    await postMessage(index % 3 === 0 ? user : admin, conversationId, `Kesyon ${index}`);
  }
  await postMessage(user, conversationId, 'M ap la!', firstId);
  await chat.getBubble('M ap la!').getByRole('button').click();
  const jumpButton = page.getByRole('button', { name: t('chat:history.jumpToLatest') });
  await expect(jumpButton).toBeVisible();
  await postMessage(admin, conversationId, 'Mèsi');
  await expect(jumpButton).toContainText('1');
  await captureScreen(page, 'scrolled');

  await admin.api.DELETE('/conversations/{id}/participants/{userId}', {
    params: { path: { id: conversationId, userId: user.id } },
  });
  await captureState(page, 'gone', t('chat:gone.title'));
});

test('long content', async ({ backend, openDevice, t }) => {
  const user = await backend.createUser();
  const admin = await backend.createUser({ displayName: LONG_USER_NAME });
  await postMessage(admin, await createDirectChat(admin, user), LONG_MESSAGE);
  const conversationId = await createGroup(admin, LONG_GROUP_NAME, [user]);
  const messageId = await postMessage(admin, conversationId, LONG_MESSAGE);
  await postMessage(user, conversationId, 'Mèsi anpil!', messageId);
  const { page } = await openDevice({ user });
  const chat = new ChatPage(page, t);

  await chat.openMessages();
  await captureState(page, 'long-names', chat.getRow(LONG_GROUP_NAME));

  await chat.getRow(LONG_GROUP_NAME).click();
  await captureState(page, 'long-message', chat.getBubble('Apportez'));
});

test.describe('with seed data', () => {
  test.use({ seeded: true });

  test('group chat', async ({ backend, openDevice, t }) => {
    const { page } = await openDevice({ user: await backend.signInMember('member') });
    const chat = new ChatPage(page, t);

    await chat.openChat('Flatbush Neighbors');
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
    await chat.getButton('chat:composer.mention', { name: 'Mirlande Joseph' }).waitFor();
    await captureScreen(page, 'mention-picker');
  });

  test('direct chat', async ({ backend, openDevice, t }) => {
    const user = await backend.signInMember('member');
    const wilner = await backend.signInMember('wilner');
    const conversationId = await createDirectChat(wilner, user);
    const device = await openDevice({ user });
    const { page } = device;
    const chat = new ChatPage(page, t);

    await chat.openChat(wilner.displayName);
    await chat.getButton('ui:moreOptions').click();
    await captureState(page, 'direct-menu', page.getByRole('menu'));
    await page.mouse.click(10, 400);

    await sendFrameOnce(wilner, 'pong', { type: 'typing', conversationId }, { type: 'ping' });
    await captureState(
      page,
      'typing',
      page.getByText(t('chat:status.typing')).filter({ visible: true }),
    );

    await device.setOffline(true);
    await chat.sendMessage('Ou rive?');
    await wilner.api.PUT('/blocks/{userId}', { params: { path: { userId: user.id } } });
    await device.setOffline(false);
    await expect(chat.getStatus('Ou rive?', 'failed')).toBeVisible();
    await captureState(page, 'unavailable', t('chat:direct.unavailable'));
  });
});
