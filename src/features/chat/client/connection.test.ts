import {
  IDLE_TIMEOUT_MS,
  PONG_TIMEOUT_MS,
  RECONNECT_BACKOFF,
} from '@/api/socket/ReconnectingSocket';
import { FakeChatServer } from '@/testing/chat/FakeChatServer';
import { FakeDevice } from '@/testing/chat/FakeDevice';
import { advanceTime, launchDevice, listTexts } from '@/testing/chat/simulation';

let server: FakeChatServer;
let device: FakeDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = new FakeChatServer();
  device = new FakeDevice(server);
  await launchDevice(device);
});

afterEach(() => device.client.stop());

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
