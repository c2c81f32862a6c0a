import type { FakePushService } from '../../dev/fakes/push';
import { type ApiUser, expect, readBody, test } from '../support';
import { openSettings } from '../support/account';
import { ChatPage } from '../support/ChatPage';
import { createDirectChat, createGroup, postMessage } from '../support/conversations';
import { choosePhotos } from '../support/uploads';

declare const fakePush: FakePushService;

let rose: ApiUser;
let jude: ApiUser;

test.beforeEach(async ({ backend }) => {
  rose = await backend.createUser({ displayName: 'Rose Saint-Fleur' });
  jude = await backend.createUser({ displayName: 'Jude Baptiste' });
});

test('check 7: a gated user can be messaged only with their code', async ({ openDevice, t }) => {
  const recipient = new ChatPage((await openDevice({ user: jude })).page, t);
  await openSettings(recipient.page, t);
  await recipient.page.getByRole('switch', { name: t('chat:settings.inviteGate') }).click();
  const inviteCode = await recipient.page.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
  const sender = new ChatPage((await openDevice({ user: rose })).page, t);

  await sender.openMessages();
  await sender.getButton('chat:newChat.title').first().click();
  await sender.page.getByRole('searchbox', { name: t('chat:picker.search') }).fill('jude');
  await sender.getRow(jude.displayName).click();
  const codeField = sender.page.getByRole('textbox', { name: t('chat:invitePrompt.label') });
  await expect(codeField).toBeVisible();
  expect((await readBody(rose.api.GET('/conversations'))).items).toEqual([]);

  await codeField.fill(inviteCode.toLowerCase());
  await sender.getButton('chat:invitePrompt.submit').click();
  await sender.sendMessage('Bonjou Jude');
  await recipient.goBack();
  await recipient.openChat(rose.displayName);
  await expect(recipient.getBubble('Bonjou Jude')).toBeVisible();
});

test('check 8: the other device shows a reply, its edit and its deletion', async ({
  openDevice,
  t,
}) => {
  await postMessage(jude, await createDirectChat(jude, rose), 'Sak pase?');
  const writer = new ChatPage((await openDevice({ user: rose })).page, t);
  const reader = new ChatPage((await openDevice({ user: jude })).page, t);
  await writer.openChat(jude.displayName);
  await reader.openChat(rose.displayName);

  await writer.swipeRight('Sak pase?');
  await expect(writer.getButton('chat:composer.cancelReply')).toBeVisible();
  await writer.sendMessage('N ap boule');
  await expect(reader.getBubble('N ap boule')).toContainText('Sak pase?');

  await writer.selectAction('N ap boule', 'common:actions.edit');
  await writer.composer.fill('N ap kenbe');
  await writer.getButton('common:actions.save').click();
  await expect(reader.getBubble('N ap kenbe')).toContainText(t('chat:message.edited'));

  await writer.selectAction('N ap kenbe', 'common:actions.delete');
  const confirmation = writer.page.getByRole('alertdialog');
  await confirmation.getByRole('button', { name: t('common:actions.delete') }).click();
  await expect(reader.getBubble(t('chat:message.deleted'))).toBeVisible();
  await expect(reader.getBubble('N ap kenbe')).toBeHidden();
});

test('check 9: the mention picker omits a blocked participant', async ({
  backend,
  openDevice,
  t,
}) => {
  const nadege = await backend.createUser({ displayName: 'Nadège Louis' });
  await createGroup(rose, 'Konpa', [jude, nadege]);
  await rose.api.PUT('/blocks/{userId}', { params: { path: { userId: jude.id } } });
  const writer = new ChatPage((await openDevice({ user: rose })).page, t);
  const reader = new ChatPage((await openDevice({ user: nadege })).page, t);
  await writer.openChat('Konpa');

  await writer.composer.pressSequentially('@');
  const picker = writer.page.getByRole('list', { name: t('chat:composer.mentionList') });
  // The row's text is the initials of the avatar, then the name.
  await expect(picker.getByRole('button')).toHaveText(['NLNadège Louis']);

  await picker.getByRole('button').click();
  await writer.getButton('common:actions.send').click();
  await reader.openChat('Konpa');
  await expect(reader.getBubble('@Nadège Louis')).toBeVisible();
});

test('a photo message written offline survives a restart and arrives once', async ({
  openDevice,
  t,
}) => {
  await postMessage(jude, await createDirectChat(jude, rose), 'Sak pase?');
  const device = await openDevice({ user: rose });
  const writer = new ChatPage(device.page, t);
  const reader = new ChatPage((await openDevice({ user: jude })).page, t);
  await writer.openChat(jude.displayName);
  await reader.openChat(rose.displayName);
  await expect(writer.getBubble('Sak pase?')).toBeVisible();

  await device.setOffline(true);
  await writer.getButton('chat:composer.attach').click();
  await choosePhotos(device.page, t, 1);
  await expect(writer.getButton('common:actions.send')).toBeEnabled();
  await writer.sendMessage('Gade sa');
  await expect(writer.getStatus('Gade sa', 'sending')).toBeVisible();

  await device.restart({ offline: true });
  await writer.openChat(jude.displayName);
  await expect(writer.getBubble('Sak pase?')).toBeVisible();
  await expect(writer.getStatus('Gade sa', 'sending')).toBeVisible();

  await device.setOffline(false);
  await expect(writer.getStatus('Gade sa', 'read')).toBeVisible();
  await expect(reader.getBubble('Gade sa').locator('img')).toHaveCount(1);
});

test('the scroll position holds while older messages load', async ({ openDevice, t }) => {
  const conversationId = await createDirectChat(jude, rose);
  for (let index = 1; index <= 70; index += 1)
    await postMessage(rose, conversationId, `No. ${index}.`);
  const device = await openDevice({ user: rose });
  const chat = new ChatPage(device.page, t);
  await chat.openChat(jude.displayName);
  await expect(chat.getBubble('No. 70.')).toBeInViewport();
  const releaseOlderPage = await device.delayRoute('GET /conversations/*/messages');
  const spinner = chat.messageList.getByRole('progressbar');
  await chat.messageList.hover();
  await expect(async () => {
    await device.page.mouse.wheel(0, -5_000);
    await expect(spinner).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  const oldestBubble = chat.getBubble('No. 22.');
  await oldestBubble.hover();
  const expectedBox = await oldestBubble.boundingBox();

  await releaseOlderPage();

  await expect(chat.getBubble('No. 20.')).toBeVisible();
  await expect
    .poll(async () => (await oldestBubble.boundingBox())?.y)
    .toBeCloseTo(expectedBox!.y, -1);
});

test('a notification opens its chat', async ({ backend, openDevice, t }) => {
  const chat = new ChatPage((await openDevice({ user: rose })).page, t);
  const conversationId = await createDirectChat(jude, rose);
  await expect.poll(() => backend.runSql('SELECT 1 FROM devices')).toHaveLength(1);
  // A message that precedes the device's connection raises no notification.
  await expect(async () => {
    await postMessage(jude, conversationId, 'Sak pase?');
    expect(await chat.page.evaluate(() => [...fakePush.notifications.values()])).toMatchObject([
      { title: jude.displayName, body: 'Sak pase?' },
    ]);
  }).toPass();

  await chat.page.evaluate((id) => fakePush.pressNotification(id), conversationId);

  await expect(chat.getBubble('Sak pase?').first()).toBeVisible();
});
