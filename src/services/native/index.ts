import type { Services } from '../types';
import { nativeAppleSignIn } from './appleSignIn';
import { documentFileStore } from './fileStore';
import { nativeLocation } from './location';
import { createMapboxService } from './map';
import { notifeePushService } from './push';
import { secureTokenStorage } from './tokenStorage';

export const nativeServices: Services = {
  appleSignIn: nativeAppleSignIn,
  fileStore: documentFileStore,
  location: nativeLocation,
  map: createMapboxService(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  push: notifeePushService,
  tokenStorage: secureTokenStorage,
};
