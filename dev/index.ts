import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services';
import { nativeLocation } from '@/services/native/location';
import { secureTokenStorage } from '@/services/native/tokenStorage';

import { configureBrowserPreview } from './browser';
import { fakeAppleSignIn } from './fakes/appleSignIn';
import { fakeMap } from './fakes/map';
import { browserTokenStorage } from './fakes/tokenStorage';
import { getProxyOrigin } from './proxyOrigin';
import { API_PATH } from './proxyPaths';

const isBrowser = Platform.OS === 'web';
if (isBrowser) configureBrowserPreview();

const apiUrl = getProxyOrigin() + API_PATH;

const services: Services = {
  appleSignIn: fakeAppleSignIn,
  location: nativeLocation,
  map: fakeMap,
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
};

registerRootComponent(() => createElement(App, { apiUrl, services }));
