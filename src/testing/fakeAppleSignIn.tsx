import { Pressable } from 'react-native';

import type { AppleCredential, AppleSignInService } from '@/services/appleSignIn';

/** Without a `credential`, the user cancels Apple's prompt. */
export function createFakeAppleSignIn(
  credential: AppleCredential | null = null,
): AppleSignInService {
  return {
    isAvailable: async () => true,
    requestCredential: jest.fn(async () => credential),
    Button: ({ onPress }) => (
      <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />
    ),
  };
}
