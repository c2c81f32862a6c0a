import { OWN_USER } from '@/testing/builders/chat';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';
import {
  advanceTime,
  ALL_RETRIES_MS,
  launchDevice,
  listTexts,
  restoreNetwork,
} from '@/testing/chat/simulation';

import { MAX_ATTEMPT_COUNT } from './OutboxSender';

const PHOTO = { uri: 'file:///cache/photo.jpg', width: 4, height: 3 };

let server: FakeChatServer;
let device: FakeDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  device = new FakeDevice(server);
  await launchDevice(device);
});

afterEach(() => device.client.stop());

test('a resend after a lost ack leaves one sent message', async () => {
  server.shouldDropFrame = ({ type }) => type === 'ack' || type === 'message.new';
  await device.sendMessage('Bonjou');
  await advanceTime();

  server.shouldDropFrame = () => false;
  await advanceTime(ALL_RETRIES_MS);

  expect(server.listFrames('message.send')).toHaveLength(2);
  expect(listTexts(device.messages)).toEqual(['Bonjou']);
  expect(device.state.outbox).toEqual([]);
});

test('unsent messages survive a restart and are sent in order', async () => {
  device.setOffline(true);
  await device.sendMessage('First', { images: [PHOTO] });
  await device.sendMessage('Second');

  await launchDevice(device);
  await restoreNetwork(device);

  expect(server.listFrames('message.send')).toMatchObject([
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

  expect(server.listFrames('message.send')).toHaveLength(MAX_ATTEMPT_COUNT);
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

  await restoreNetwork(device);

  expect(listTexts(server.log.listMessages())).toEqual(['Second edit']);
});

test('a message that is deleted before it is sent never reaches the server', async () => {
  device.setOffline(true);
  await device.sendMessage('Bonjou');

  device.client.commands.deleteMessage(device.state.outbox[0]!.message);
  await restoreNetwork(device);

  expect(server.log.listMessages()).toEqual([]);
  expect(device.state.outbox).toEqual([]);
});

test('a retry uploads only the images that are missing', async () => {
  const { uploadImage } = device.dependencies.http;
  uploadImage.mockResolvedValueOnce('first').mockRejectedValueOnce(new Error('timeout'));

  await device.sendMessage('', { images: [PHOTO, PHOTO] });
  await advanceTime(ALL_RETRIES_MS);

  expect(server.listFrames('message.send')).toMatchObject([
    { images: ['first', 'upload:file-2.jpg'] },
  ]);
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

  expect(server.listFrames('message.send')).toMatchObject([{ linkPreviewToken: null }]);
});
