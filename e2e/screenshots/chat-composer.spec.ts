import { captureScreen, expect, test } from '../support';
import { captureState } from '../support/captureState';
import { ChatPage } from '../support/ChatPage';
import { choosePhotos } from '../support/uploads';

test.use({ seeded: true });

test('a reply with photos', async ({ backend, openDevice, t }) => {
  const device = await openDevice({ user: await backend.signInMember('member') });
  const { page } = device;
  const chat = new ChatPage(page, t);

  await chat.openChat('Mirlande Joseph');
  await chat.selectAction('works for us', 'chat:message.reply');
  await chat.getButton('chat:composer.attach').click();
  await choosePhotos(page, t, 3);
  await expect(chat.getButton('common:actions.send')).toBeEnabled();
  await captureScreen(page, 'reply');

  await device.setOffline(true);
  await chat.sendMessage('Men nap yo');
  await expect(chat.getStatus('Men nap yo', 'sending')).toBeInViewport();
  await captureScreen(page, 'offline');

  await device.setOffline(false);
  await expect(chat.getStatus('Men nap yo', 'sent')).toBeVisible();
  await chat.selectAction('Men nap yo', 'common:actions.edit');
  await captureScreen(page, 'edit');
  await chat.getButton('chat:composer.cancelEdit').click();

  await chat.getButton('ui:photoPosition', { position: 3, total: 3 }).click();
  await captureState(page, 'photo-viewer', page.getByRole('dialog').locator('img'));
  await chat.getButton('common:actions.close').click();

  await chat.selectAction('Men nap yo', 'common:actions.delete');
  await captureState(page, 'delete-confirmation', page.getByRole('alertdialog'));
});

test('a link and a long text', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice({ user: await backend.signInMember('member') });
  const chat = new ChatPage(page, t);
  await chat.openChat('Mirlande Joseph');

  // The server previews public sites only, and the suite contacts none.
  const url = 'https://tichodye.example/menu';
  await page.route('**/link-preview', (route) =>
    route.fulfill({
      json: { preview: { url, title: 'Catering menu', image: null }, token: 'unused' },
    }),
  );
  await chat.composer.fill(url);
  await captureState(page, 'link-preview', 'Catering menu');

  await chat.composer.fill('Mèsi anpil. '.repeat(335));
  await captureState(page, 'too-long', page.getByRole('alert'));
});
