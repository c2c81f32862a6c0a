import type { Services } from '@/services';

import { createFakePushService } from '../../dev/fakes/push';
import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { createFakeFileStore } from './fakeFileStore';
import { createFakeLocation } from './fakeLocation';
import { createFakeMap } from './fakeMap';
import { memoryTokenStorage } from './session';

export function createTestServices(): Services {
  return {
    appleSignIn: createFakeAppleSignIn(),
    location: createFakeLocation({ status: 'denied' }),
    map: createFakeMap(),
    fileStore: createFakeFileStore(),
    push: createFakePushService(),
    tokenStorage: memoryTokenStorage,
  };
}
