import type { Services } from '@/services';

import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { memoryTokenStorage } from './session';

export function createTestServices(): Services {
  return {
    appleSignIn: createFakeAppleSignIn(),
    location: createFakeLocation({ status: 'denied' }),
    map: createFakeMap(),
    tokenStorage: memoryTokenStorage,
  };
}
