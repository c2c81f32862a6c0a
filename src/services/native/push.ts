import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import { userStorage } from '@/lib/userStorage';

import type { NotificationHandler, PushNotification, PushService } from '../push';

const TOKEN_STORAGE_KEY = 'installationToken';
const PERMISSION_STORAGE_KEY = 'notificationPermissionRequested';

const receiveHandlers = new Set<NotificationHandler>();
const pressHandlers = new Set<NotificationHandler>();

/** A tap that launches the app is reported before any handler is registered. */
let unhandledPressId: string | undefined;

// A notification's id is its conversation's id.
function dispatchEvent({ type, detail }: Event): void {
  const conversationId = detail.notification?.id;
  if (!conversationId) return;

  if (type === EventType.DELIVERED) {
    receiveHandlers.forEach((handler) => handler(conversationId));
  } else if (type === EventType.PRESS) {
    if (pressHandlers.size === 0) unhandledPressId = conversationId;
    pressHandlers.forEach((handler) => handler(conversationId));
  }
}

// Notifee requires its background observer to be registered outside the component tree.
notifee.onBackgroundEvent(async (event) => dispatchEvent(event));
notifee.onForegroundEvent(dispatchEvent);

/** iOS reports the launching tap as an event; Android holds it until it is requested. */
async function takeLaunchConversationId(): Promise<string | undefined> {
  const pressId = unhandledPressId;
  unhandledPressId = undefined;
  if (Platform.OS === 'ios') return pressId;
  return (await notifee.getInitialNotification())?.notification.id ?? pressId;
}

// Erased at sign-out, so that the server cannot link two accounts that share a phone.
async function getInstallationToken(): Promise<string> {
  const token = (await userStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
  await userStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

// Android would show its prompt a second time after a refusal.
async function requestPermission(): Promise<void> {
  if (await AsyncStorage.getItem(PERMISSION_STORAGE_KEY)) return;
  await notifee.requestPermission();
  await AsyncStorage.setItem(PERMISSION_STORAGE_KEY, 'true');
}

async function showNotification(notification: PushNotification): Promise<void> {
  const { conversationId, title, body, hasSound } = notification;
  const soundOptions = hasSound ? { sound: 'default' } : {};
  // An Android channel's sound is immutable, so each value of the setting has its own channel.
  const channelId = await notifee.createChannel({
    id: hasSound ? 'messages' : 'silent-messages',
    name: i18n.t(hasSound ? 'chat:notifications.channel' : 'chat:notifications.silentChannel'),
    importance: AndroidImportance.HIGH,
    ...soundOptions,
  });

  await notifee.displayNotification({
    id: conversationId,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    ios: { threadId: conversationId, ...soundOptions },
    android: {
      channelId,
      // Expo's prebuild generates this resource from the adaptive icon's monochrome image.
      smallIcon: 'ic_launcher_monochrome',
      category: AndroidCategory.MESSAGE,
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    },
  });
}

// On Android, Notifee renders the title and body as HTML.
function escapeMarkup(text: string): string {
  if (Platform.OS === 'ios') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Local notifications only. Without a push vendor, nothing reaches a closed app. */
export const notifeePushService: PushService = {
  register: getInstallationToken,
  onReceive(handler) {
    receiveHandlers.add(handler);
    return () => void receiveHandlers.delete(handler);
  },
  onPress(handler) {
    pressHandlers.add(handler);
    void takeLaunchConversationId().then((conversationId) => {
      if (conversationId) handler(conversationId);
    });
    return () => void pressHandlers.delete(handler);
  },
  requestPermission,
  showNotification,
  dismissNotification: (conversationId) => notifee.cancelDisplayedNotification(conversationId),
  dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),
};
