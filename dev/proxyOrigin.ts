import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Returns the origin of the proxy that `npm run dev` and the end-to-end tests start. */
export function getProxyOrigin(): string {
  if (Platform.OS === 'web') return window.location.origin;

  // The proxy runs on the computer from which the phone loaded the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_PROXY_PORT}`;
}
