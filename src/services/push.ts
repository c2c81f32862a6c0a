export interface PushNotification {
  conversationId: string;
  title: string;
  body: string;
  hasSound: boolean;
}

export type NotificationHandler = (conversationId: string) => void;

type Unsubscribe = () => void;

export interface PushService {
  /** Resolves to the token that identifies this installation. */
  register: () => Promise<string>;
  /** Calls `handler` when a notification reaches the device. */
  onReceive: (handler: NotificationHandler) => Unsubscribe;
  /** Calls `handler` when the user taps a notification, including one that launched the app. */
  onPress: (handler: NotificationHandler) => Unsubscribe;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
  /** Replaces the conversation's previous notification. */
  showNotification: (notification: PushNotification) => Promise<void>;
  dismissNotification: (conversationId: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
}
