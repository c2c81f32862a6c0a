import * as AppleAuthentication from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, useTheme } from '@/theme';

import type { AppleButtonProps, AppleCredential, AppleSignInService } from '../appleSignIn';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple credential has no identityToken or no authorizationCode');
    }
    const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
    return { identityToken, authorizationCode, fullName: nameParts.join(' ') || null };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function AppleButton({ onPress }: AppleButtonProps): ReactElement {
  const { scheme } = useTheme();
  const { BLACK, WHITE } = AppleAuthentication.AppleAuthenticationButtonStyle;
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === 'dark' ? WHITE : BLACK}
      cornerRadius={radii.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // The native button has no intrinsic size.
  button: { width: '100%', height: sizes.control },
});

export const nativeAppleSignIn: AppleSignInService = {
  isAvailable: () => AppleAuthentication.isAvailableAsync(),
  requestCredential,
  Button: AppleButton,
};
