import type { Services } from '@/services';

import { createFakeAppleSignIn } from './fakeAppleSignIn';
import { memoryTokenStorage } from './session';

export function createTestServices(): Services {
  return {
    appleSignIn: createFakeAppleSignIn(),
    tokenStorage: memoryTokenStorage,
  };
}
