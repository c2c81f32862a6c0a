import { CONVERSATION_ID, OWN_USER, PEER_USER } from '@/testing/builders/chat';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';
import { advanceTime, launchDevice, restoreNetwork } from '@/testing/chat/simulation';

import { TYPING_DISPLAY_MS } from './TypingTracker';

let server: FakeChatServer;
let device: FakeDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  device = new FakeDevice(server);
  await launchDevice(device);
});

afterEach(() => device.client.stop());

test('only the messages of other users count as unread', async () => {
  server.sendMessage({ sender: PEER_USER });
  server.sendMessage({ sender: OWN_USER });
  await advanceTime();

  expect(device.state.unreadStates[CONVERSATION_ID]?.count).toBe(1);
});

test('deleting an unread message requests the exact count', async () => {
  server.deleteMessage(server.sendMessage({}).id);
  await advanceTime();

  expect(server.listFrames('read')).toMatchObject([{ sequence: 0 }]);
});

test('a read that happened offline is sent on reconnect', async () => {
  server.unreadStates = [
    { conversationId: CONVERSATION_ID, count: 3, readSequence: 0, throughSequence: 3 },
  ];
  device.setOffline(true);
  device.client.unread.markRead(CONVERSATION_ID, 3);

  await restoreNetwork(device);

  expect(server.listFrames('read')).toMatchObject([{ sequence: 3 }]);
  expect(device.state.unreadStates[CONVERSATION_ID]?.count).toBe(0);
});

test('a typing indicator expires', async () => {
  server.broadcastFrame({ type: 'typing', conversationId: CONVERSATION_ID, user: PEER_USER });

  await advanceTime();
  expect(device.state.typingUsers).toEqual({ [CONVERSATION_ID]: [PEER_USER] });
  await advanceTime(TYPING_DISPLAY_MS);
  expect(device.state.typingUsers).toEqual({});
});

test('consecutive keystrokes send one typing frame', async () => {
  device.client.typing.reportTyping(CONVERSATION_ID);
  device.client.typing.reportTyping(CONVERSATION_ID);
  await advanceTime();

  expect(server.listFrames('typing')).toHaveLength(1);
});
