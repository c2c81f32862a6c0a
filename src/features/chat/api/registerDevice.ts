import { Platform } from 'react-native';

import { api } from '@/api';
import type { PushService } from '@/services/push';

/** The server ties the token to the session, so that signing out removes it. */
export async function registerDevice(push: PushService): Promise<string> {
  const pushToken = await push.register();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  await api.put('/devices', { body: { pushToken, platform } });
  return pushToken;
}
