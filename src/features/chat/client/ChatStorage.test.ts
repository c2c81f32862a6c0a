import { CONVERSATION_ID } from '@/testing/builders/chat';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';
import { advanceTime, launchDevice } from '@/testing/chat/simulation';

import { MAX_STORED_HISTORY_COUNT, MAX_STORED_MESSAGE_COUNT, OUTBOX_KEY } from './ChatStorage';

let server: FakeChatServer;
let device: FakeDevice;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  device = new FakeDevice(server);
});

afterEach(() => device.client.stop());

test('the latest messages are readable after an offline restart', async () => {
  server.log.pageSize = MAX_STORED_MESSAGE_COUNT + 1;
  server.log.seedMessages(MAX_STORED_MESSAGE_COUNT + 1);
  await launchDevice(device);
  await advanceTime(1_000);

  device.setOffline(true);
  await launchDevice(device);

  expect(device.messages).toEqual(server.log.listMessages().slice(1));
});

test('the least recently changed history is evicted', async () => {
  await launchDevice(device);
  for (let index = 0; index < MAX_STORED_HISTORY_COUNT; index += 1) {
    await device.client.history.syncConversation(`other-${index}`);
  }
  await advanceTime(1_000);

  device.setOffline(true);
  await launchDevice(device);

  expect(Object.keys(device.state.histories)).toHaveLength(MAX_STORED_HISTORY_COUNT);
  expect(device.state.histories).not.toHaveProperty(CONVERSATION_ID);
});

test('a corrupt outbox does not keep the client from connecting', async () => {
  await device.dependencies.storage.setItem(OUTBOX_KEY, '[{"id":');

  await launchDevice(device);

  expect(device.state.isConnected).toBe(true);
});

test('a failed write of the outbox is reported', async () => {
  await launchDevice(device);
  const error = new Error('disk full');
  jest.spyOn(device.dependencies.storage, 'setItem').mockRejectedValue(error);

  await device.sendMessage('Bonjou');
  await advanceTime();

  expect(device.dependencies.onStorageError).toHaveBeenCalledWith(error);
});
