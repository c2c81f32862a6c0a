import notifee, { AndroidVisibility, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { notifeePushService } from './push';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

// The service registers its observers on import, before the mocks are cleared for the first test.
const [emitForegroundEvent] = jest.mocked(notifee.onForegroundEvent).mock.lastCall!;
const [emitBackgroundEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;

const notification = { conversationId: 'chat-1', title: 'Rose', body: 'Bonjou', hasSound: true };
const detail = { notification: { id: 'chat-1' } };

function getDisplayedNotification() {
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

beforeEach(() => jest.mocked(notifee.getInitialNotification).mockResolvedValue(null));

test('register returns the same token each time', async () => {
  const token = await notifeePushService.register();

  expect(token).toMatch(/^[\da-f-]{36}$/);
  expect(await notifeePushService.register()).toBe(token);
});

test('permission is requested once', async () => {
  await notifeePushService.requestPermission();
  await notifeePushService.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test('a notification is keyed by its conversation and private on the lock screen', async () => {
  await notifeePushService.showNotification(notification);

  expect(getDisplayedNotification()).toMatchObject({
    id: 'chat-1',
    title: 'Rose',
    body: 'Bonjou',
    android: { visibility: AndroidVisibility.PRIVATE, pressAction: { id: 'default' } },
  });
});

test.each([
  { hasSound: true, expectedSound: 'default' },
  { hasSound: false, expectedSound: undefined },
])('hasSound=$hasSound selects the sound $expectedSound', async ({ hasSound, expectedSound }) => {
  await notifeePushService.showNotification({ ...notification, hasSound });

  expect(jest.mocked(notifee.createChannel).mock.lastCall?.[0].sound).toBe(expectedSound);
  expect(getDisplayedNotification()?.ios?.sound).toBe(expectedSound);
});

test('markup in a message is displayed as text', async () => {
  await notifeePushService.showNotification({ ...notification, body: '<b>&' });

  const expectedBody = Platform.OS === 'android' ? '&lt;b&gt;&amp;' : '<b>&';
  expect(getDisplayedNotification()?.body).toBe(expectedBody);
});

test.each([
  { method: 'onReceive', type: EventType.DELIVERED },
  { method: 'onPress', type: EventType.PRESS },
] as const)('$method reports the conversation', ({ method, type }) => {
  const handler = jest.fn();
  const unsubscribe = notifeePushService[method](handler);

  emitForegroundEvent({ type, detail });
  unsubscribe();

  expect(handler.mock.calls).toEqual([['chat-1']]);
});

test('the tap that launched the app is reported once', async () => {
  const initialNotification = { ...detail, pressAction: { id: 'default' } };
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initialNotification);
  await emitBackgroundEvent({ type: EventType.PRESS, detail });
  const handler = jest.fn();

  const unsubscribe = notifeePushService.onPress(handler);

  await waitFor(() => expect(handler.mock.calls).toEqual([['chat-1']]));
  unsubscribe();
});
