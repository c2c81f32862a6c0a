import {
  IDLE_TIMEOUT_MS,
  PONG_TIMEOUT_MS,
  RECONNECT_BACKOFF,
} from '@/api/socket/ReconnectingSocket';
import { CONVERSATION_ID, OWN_USER, PEER_USER } from '@/testing/builders/chat';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';
import { createDeferred } from '@/testing/deferred';

import type { Message } from '../types';
import { MAX_STORED_HISTORY_COUNT, MAX_STORED_MESSAGE_COUNT, OUTBOX_KEY } from './ChatStorage';
import { MAX_CATCH_UP_PAGE_COUNT } from './HistorySync';
import { MAX_ATTEMPT_COUNT } from './OutboxSender';
import { TYPING_DISPLAY_MS } from './TypingTracker';

const ALL_RETRIES_MS = 120_000;
const PHOTO = { uri: 'file:///cache/photo.jpg', width: 4, height: 3 };

let server: FakeChatServer;
let device: FakeDevice;

function advanceTime(durationMs = 10): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function listTexts(messages: Message[]): string[] {
  return messages.map(({ text }) => text);
}

function listFrames(type: string) {
  return server.receivedFrames.filter((frame) => frame.type === type);
}

async function launchDevice(): Promise<void> {
  await device.launch();
  await advanceTime();
}

async function restoreNetwork(): Promise<void> {
  device.setOffline(false);
  await advanceTime();
}

/** Holds every page in flight until the returned function is called. */
function holdResponses(): () => Promise<void> {
  const { promise, resolve } = createDeferred<void>();
  device.waitForResponse = () => promise;
  return async () => {
    resolve();
    await advanceTime();
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  device = new FakeDevice(server);
});

afterEach(() => device.client.stop());

describe('connection', () => {
  beforeEach(launchDevice);

  test('a check on a dead socket reconnects and catches up', async () => {
    server.abandonConnections();
    server.sendMessage({ text: 'Missed' });

    device.client.socket.checkConnection();
    await advanceTime(PONG_TIMEOUT_MS + RECONNECT_BACKOFF.initialDelayMs + 10);

    expect(listTexts(device.messages)).toEqual(['Missed']);
  });

  test('the heartbeat detects a dead socket', async () => {
    server.abandonConnections();

    await advanceTime(IDLE_TIMEOUT_MS + PONG_TIMEOUT_MS);

    expect(device.state.isConnected).toBe(false);
  });

  test('a second check does not extend the pong timeout', async () => {
    server.abandonConnections();
    device.client.socket.checkConnection();
    await advanceTime(PONG_TIMEOUT_MS - 1);

    device.client.socket.checkConnection();
    await advanceTime(1);

    expect(device.state.isConnected).toBe(false);
  });

  test.each([
    { closeCode: 4401, expectedCallCount: 1 },
    { closeCode: 4403, expectedCallCount: 1 },
    { closeCode: 1006, expectedCallCount: 0 },
  ])('close code $closeCode verifies the session $expectedCallCount times', async (testCase) => {
    server.closeConnections(testCase.closeCode);
    await advanceTime(RECONNECT_BACKOFF.initialDelayMs);

    const { verifySession } = device.dependencies.transport;
    expect(verifySession).toHaveBeenCalledTimes(testCase.expectedCallCount);
  });

  test('a stopped client leaves no timer running', async () => {
    server.shouldDropFrame = ({ type }) => type === 'message.send';
    await device.sendMessage('Bonjou');
    await advanceTime();

    device.client.stop();
    await advanceTime();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('synchronization', () => {
  test('an edit and a delete that were missed offline appear on reconnect', async () => {
    server.log.seedMessages(2);
    await launchDevice();
    device.setOffline(true);
    server.editMessage('message-1', 'Edited');
    server.deleteMessage('message-2');

    await restoreNetwork();

    expect(device.messages).toMatchObject([{ text: 'Edited' }, { text: '', state: 'deleted' }]);
  });

  test('missed messages load when a live one arrives before the catch-up', async () => {
    await launchDevice();
    device.setOffline(true);
    server.sendMessage({ text: 'Missed' });
    const releaseResponses = holdResponses();
    await restoreNetwork();

    server.sendMessage({ text: 'Live' });
    await advanceTime();
    await releaseResponses();

    expect(listTexts(device.messages)).toEqual(['Missed', 'Live']);
  });

  test('more missed messages than one page holds all load in order', async () => {
    await launchDevice();
    device.setOffline(true);
    server.log.seedMessages(server.log.pageSize * 2 + 1);

    await restoreNetwork();

    expect(device.messages).toEqual(server.log.listMessages());
  });

  test('a device that is too far behind loads the latest page', async () => {
    await launchDevice();
    device.setOffline(true);
    server.log.seedMessages(server.log.pageSize * (MAX_CATCH_UP_PAGE_COUNT + 2));

    await restoreNetwork();

    expect(device.messages).toEqual(server.log.listMessages().slice(-server.log.pageSize));
  });

  test('a gap in the revisions triggers a catch-up', async () => {
    await launchDevice();
    server.log.addMessage({ text: 'Missed' });

    server.sendMessage({ text: 'Live' });
    await advanceTime();

    expect(listTexts(device.messages)).toEqual(['Missed', 'Live']);
  });

  test('a failed catch-up is retried', async () => {
    server.log.seedMessages(1);
    device.waitForResponse = () => Promise.reject(new Error('timeout'));
    await launchDevice();

    device.waitForResponse = async () => undefined;
    await advanceTime(ALL_RETRIES_MS);

    expect(listTexts(device.messages)).toEqual(['Message 1']);
  });

  test('a delete that arrives while its older page is in flight is applied', async () => {
    server.log.seedMessages(server.log.pageSize + 1);
    await launchDevice();
    const releaseResponses = holdResponses();
    void device.client.history.loadOlderPage(CONVERSATION_ID);

    server.deleteMessage('message-1');
    await advanceTime();
    await releaseResponses();

    expect(device.messages[0]).toMatchObject({ id: 'message-1', state: 'deleted' });
  });

  test('deleting a message outside the loaded range erases its quotes', async () => {
    server.log.seedMessages(server.log.pageSize);
    server.log.addMessage({ replyToId: 'message-1' });
    await launchDevice();

    server.deleteMessage('message-1');
    await advanceTime();

    expect(device.messages.at(-1)?.replyTo).toMatchObject({ text: '', state: 'deleted' });
  });

  test('a higher history version discards the cached messages at once', async () => {
    server.log.seedMessages(1);
    await launchDevice();

    device.client.history.applyHistoryVersion(CONVERSATION_ID, 1);

    expect(device.messages).toEqual([]);
  });
});

describe('outbox', () => {
  beforeEach(launchDevice);

  test('a resend after a lost ack leaves one sent message', async () => {
    server.shouldDropFrame = ({ type }) => type === 'ack' || type === 'message.new';
    await device.sendMessage('Bonjou');
    await advanceTime();

    server.shouldDropFrame = () => false;
    await advanceTime(ALL_RETRIES_MS);

    expect(listFrames('message.send')).toHaveLength(2);
    expect(listTexts(device.messages)).toEqual(['Bonjou']);
    expect(device.state.outbox).toEqual([]);
  });

  test('unsent messages survive a restart and are sent in order', async () => {
    device.setOffline(true);
    await device.sendMessage('First', { images: [PHOTO] });
    await device.sendMessage('Second');

    await launchDevice();
    await restoreNetwork();

    expect(listFrames('message.send')).toMatchObject([
      { text: 'First', images: ['upload:file-1.jpg'] },
      { text: 'Second' },
    ]);
  });

  test('a message stays queued for as long as the device is offline', async () => {
    device.setOffline(true);
    await device.sendMessage('Bonjou');

    await advanceTime(10 * ALL_RETRIES_MS);

    expect(device.state.outbox).toMatchObject([{ status: 'sending' }]);
  });

  test('a message fails after the last attempt', async () => {
    server.queuedErrors = Array(MAX_ATTEMPT_COUNT).fill({ code: 'unavailable', retryable: true });

    await device.sendMessage('Bonjou');
    await advanceTime(ALL_RETRIES_MS);

    expect(listFrames('message.send')).toHaveLength(MAX_ATTEMPT_COUNT);
    expect(device.state.outbox).toMatchObject([{ status: 'failed' }]);
  });

  test('a refused message fails with its reason and does not block the next one', async () => {
    server.queuedErrors = [{ code: 'forward_refused', message: 'Not here.' }];

    await device.sendMessage('Refused');
    await device.sendMessage('Accepted');
    await advanceTime();

    expect(device.state.outbox).toMatchObject([{ status: 'failed', refusalMessage: 'Not here.' }]);
    expect(listTexts(device.messages)).toEqual(['Accepted']);
  });

  test('a rate limit delays the queue by retryAfterMs and keeps its order', async () => {
    server.queuedErrors = [{ code: 'rate_limited', retryable: true, retryAfterMs: 5_000 }];
    await device.sendMessage('First');
    await device.sendMessage('Second');

    await advanceTime(4_999);
    expect(device.messages).toEqual([]);
    await advanceTime();
    expect(listTexts(device.messages)).toEqual(['First', 'Second']);
  });

  test('two queued edits of one message both apply', async () => {
    const message = server.sendMessage({ sender: OWN_USER });
    await advanceTime();
    device.setOffline(true);
    device.client.commands.editMessage(message, { text: 'First edit' });
    device.client.commands.editMessage(message, { text: 'Second edit' });

    await restoreNetwork();

    expect(listTexts(server.log.listMessages())).toEqual(['Second edit']);
  });

  test('a message that is deleted before it is sent never reaches the server', async () => {
    device.setOffline(true);
    await device.sendMessage('Bonjou');

    device.client.commands.deleteMessage(device.state.outbox[0]!.message);
    await restoreNetwork();

    expect(server.log.listMessages()).toEqual([]);
    expect(device.state.outbox).toEqual([]);
  });

  test('a retry uploads only the images that are missing', async () => {
    const { uploadImage } = device.dependencies.http;
    uploadImage.mockResolvedValueOnce('first').mockRejectedValueOnce(new Error('timeout'));

    await device.sendMessage('', { images: [PHOTO, PHOTO] });
    await advanceTime(ALL_RETRIES_MS);

    expect(listFrames('message.send')).toMatchObject([{ images: ['first', 'upload:file-2.jpg'] }]);
  });

  test('an expired upload is uploaded again', async () => {
    server.queuedErrors = [{ code: 'unavailable', retryable: true }, { code: 'upload_not_found' }];

    await device.sendMessage('Photo', { images: [PHOTO] });
    await advanceTime(ALL_RETRIES_MS);

    expect(device.dependencies.http.uploadImage).toHaveBeenCalledTimes(2);
    expect(listTexts(device.messages)).toEqual(['Photo']);
  });

  test('the saved images are deleted after the ack', async () => {
    await device.sendMessage('', { images: [PHOTO] });
    await advanceTime();

    expect(device.dependencies.fileStore.fileNames.size).toBe(0);
  });

  test('a message is sent with a plain link when its preview fails', async () => {
    device.dependencies.http.fetchLinkPreviewToken.mockRejectedValue(new Error('timeout'));

    await device.sendMessage('www.example.com', { previewUrl: 'www.example.com' });
    await advanceTime();

    expect(listFrames('message.send')).toMatchObject([{ linkPreviewToken: null }]);
  });
});

describe('storage', () => {
  test('the latest messages are readable after an offline restart', async () => {
    server.log.pageSize = MAX_STORED_MESSAGE_COUNT + 1;
    server.log.seedMessages(MAX_STORED_MESSAGE_COUNT + 1);
    await launchDevice();
    await advanceTime(1_000);

    device.setOffline(true);
    await launchDevice();

    expect(device.messages).toEqual(server.log.listMessages().slice(1));
  });

  test('the least recently changed history is evicted', async () => {
    await launchDevice();
    for (let index = 0; index < MAX_STORED_HISTORY_COUNT; index += 1) {
      await device.client.history.syncConversation(`other-${index}`);
    }
    await advanceTime(1_000);

    device.setOffline(true);
    await launchDevice();

    expect(Object.keys(device.state.histories)).toHaveLength(MAX_STORED_HISTORY_COUNT);
    expect(device.state.histories).not.toHaveProperty(CONVERSATION_ID);
  });

  test('a corrupt outbox does not keep the client from connecting', async () => {
    await device.dependencies.storage.setItem(OUTBOX_KEY, '[{"id":');

    await launchDevice();

    expect(device.state.isConnected).toBe(true);
  });

  test('a failed write of the outbox is reported', async () => {
    await launchDevice();
    const error = new Error('disk full');
    jest.spyOn(device.dependencies.storage, 'setItem').mockRejectedValue(error);

    await device.sendMessage('Bonjou');
    await advanceTime();

    expect(device.dependencies.onStorageError).toHaveBeenCalledWith(error);
  });
});

describe('unread counts and typing', () => {
  beforeEach(launchDevice);

  test('only the messages of other users count as unread', async () => {
    server.sendMessage({ sender: PEER_USER });
    server.sendMessage({ sender: OWN_USER });
    await advanceTime();

    expect(device.state.unreadStates[CONVERSATION_ID]?.count).toBe(1);
  });

  test('deleting an unread message requests the exact count', async () => {
    server.deleteMessage(server.sendMessage({}).id);
    await advanceTime();

    expect(listFrames('read')).toMatchObject([{ sequence: 0 }]);
  });

  test('a read that happened offline is sent on reconnect', async () => {
    server.unreadStates = [
      { conversationId: CONVERSATION_ID, count: 3, readSequence: 0, throughSequence: 3 },
    ];
    device.setOffline(true);
    device.client.unread.markRead(CONVERSATION_ID, 3);

    await restoreNetwork();

    expect(listFrames('read')).toMatchObject([{ sequence: 3 }]);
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

    expect(listFrames('typing')).toHaveLength(1);
  });
});
