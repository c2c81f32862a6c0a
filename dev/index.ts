import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services';
import { documentFileStore } from '@/services/native/fileStore';
import { nativeLocation } from '@/services/native/location';
import { secureTokenStorage } from '@/services/native/tokenStorage';

import { configureBrowserPreview } from './browser';
import { fakeAppleSignIn } from './fakes/appleSignIn';
import { browserFileStore } from './fakes/fileStore';
import { fakeMap } from './fakes/map';
import { createFakePushService } from './fakes/push';
import { browserTokenStorage } from './fakes/tokenStorage';
import { getProxyOrigin } from './proxyOrigin';
import { API_PATH } from './proxyPaths';

const isBrowser = Platform.OS === 'web';
if (isBrowser) configureBrowserPreview();

const apiUrl = getProxyOrigin() + API_PATH;

// Tests and the browser console read, emit and press notifications through this global.
const fakePush = createFakePushService();
Object.assign(globalThis, { fakePush });

const services: Services = {
  appleSignIn: fakeAppleSignIn,
  fileStore: isBrowser ? browserFileStore : documentFileStore,
  location: nativeLocation,
  map: fakeMap,
  push: fakePush,
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
};

registerRootComponent(() => createElement(App, { apiUrl, services }));
