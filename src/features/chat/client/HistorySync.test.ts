import { CONVERSATION_ID } from '@/testing/builders/chat';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';
import {
  advanceTime,
  ALL_RETRIES_MS,
  holdResponses,
  launchDevice,
  listTexts,
  restoreNetwork,
} from '@/testing/chat/simulation';

import { MAX_CATCH_UP_PAGE_COUNT } from './HistorySync';

let server: FakeChatServer;
let device: FakeDevice;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  device = new FakeDevice(server);
});

afterEach(() => device.client.stop());

test('an edit and a delete that were missed offline appear on reconnect', async () => {
  server.log.seedMessages(2);
  await launchDevice(device);
  device.setOffline(true);
  server.editMessage('message-1', 'Edited');
  server.deleteMessage('message-2');

  await restoreNetwork(device);

  expect(device.messages).toMatchObject([{ text: 'Edited' }, { text: '', state: 'deleted' }]);
});

test('missed messages load when a live one arrives before the catch-up', async () => {
  await launchDevice(device);
  device.setOffline(true);
  server.sendMessage({ text: 'Missed' });
  const releaseResponses = holdResponses(device);
  await restoreNetwork(device);

  server.sendMessage({ text: 'Live' });
  await advanceTime();
  await releaseResponses();

  expect(listTexts(device.messages)).toEqual(['Missed', 'Live']);
});

test('more missed messages than one page holds all load in order', async () => {
  await launchDevice(device);
  device.setOffline(true);
  server.log.seedMessages(server.log.pageSize * 2 + 1);

  await restoreNetwork(device);

  expect(device.messages).toEqual(server.log.listMessages());
});

test('a device that is too far behind loads the latest page', async () => {
  await launchDevice(device);
  device.setOffline(true);
  server.log.seedMessages(server.log.pageSize * (MAX_CATCH_UP_PAGE_COUNT + 2));

  await restoreNetwork(device);

  expect(device.messages).toEqual(server.log.listMessages().slice(-server.log.pageSize));
});

test('a gap in the revisions triggers a catch-up', async () => {
  await launchDevice(device);
  server.log.addMessage({ text: 'Missed' });

  server.sendMessage({ text: 'Live' });
  await advanceTime();

  expect(listTexts(device.messages)).toEqual(['Missed', 'Live']);
});

test('a failed catch-up is retried', async () => {
  server.log.seedMessages(1);
  device.waitForResponse = () => Promise.reject(new Error('timeout'));
  await launchDevice(device);

  device.waitForResponse = async () => undefined;
  await advanceTime(ALL_RETRIES_MS);

  expect(listTexts(device.messages)).toEqual(['Message 1']);
});

test('a delete that arrives while its older page is in flight is applied', async () => {
  server.log.seedMessages(server.log.pageSize + 1);
  await launchDevice(device);
  const releaseResponses = holdResponses(device);
  void device.client.history.loadOlderPage(CONVERSATION_ID);

  server.deleteMessage('message-1');
  await advanceTime();
  await releaseResponses();

  expect(device.messages[0]).toMatchObject({ id: 'message-1', state: 'deleted' });
});

test('deleting a message outside the loaded range erases its quotes', async () => {
  server.log.seedMessages(server.log.pageSize);
  server.log.addMessage({ replyToId: 'message-1' });
  await launchDevice(device);

  server.deleteMessage('message-1');
  await advanceTime();

  expect(device.messages.at(-1)?.replyTo).toMatchObject({ text: '', state: 'deleted' });
});

test('a higher history version discards the cached messages at once', async () => {
  server.log.seedMessages(1);
  await launchDevice(device);

  device.client.history.applyHistoryVersion(CONVERSATION_ID, 1);

  expect(device.messages).toEqual([]);
});
