import type { NotificationHandler, PushNotification, PushService } from '@/services/push';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushService extends PushService {
  /** The notifications that a phone would be showing, by conversation id. */
  notifications: Map<string, PushNotification>;
  emitNotification: (notification: PushNotification) => void;
  pressNotification: (conversationId: string) => void;
}

export function createFakePushService(): FakePushService {
  const notifications = new Map<string, PushNotification>();
  const receiveHandlers = new Set<NotificationHandler>();
  const pressHandlers = new Set<NotificationHandler>();

  function addHandler(
    handlers: Set<NotificationHandler>,
    handler: NotificationHandler,
  ): () => void {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  }

  function emitNotification(notification: PushNotification): void {
    notifications.set(notification.conversationId, notification);
    receiveHandlers.forEach((handler) => handler(notification.conversationId));
  }

  return {
    notifications,
    emitNotification,
    pressNotification: (conversationId) =>
      pressHandlers.forEach((handler) => handler(conversationId)),
    register: async () => FAKE_PUSH_TOKEN,
    onReceive: (handler) => addHandler(receiveHandlers, handler),
    onPress: (handler) => addHandler(pressHandlers, handler),
    requestPermission: async () => undefined,
    showNotification: async (notification) => emitNotification(notification),
    dismissNotification: async (conversationId) => void notifications.delete(conversationId),
    dismissAllNotifications: async () => notifications.clear(),
  };
}
