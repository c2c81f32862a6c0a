import type { Services } from '../types';
import { nativeAppleSignIn } from './appleSignIn';
import { nativeLocation } from './location';
import { createMapboxService } from './map';
import { secureTokenStorage } from './tokenStorage';

export const nativeServices: Services = {
  appleSignIn: nativeAppleSignIn,
  location: nativeLocation,
  map: createMapboxService(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
  tokenStorage: secureTokenStorage,
};
