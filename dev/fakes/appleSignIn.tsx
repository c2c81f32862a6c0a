import axios from 'axios';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, PressableScale, showActionSheet, Text } from '@/components/ui';
import { useLanguage, type Language } from '@/i18n';
import type { AppleButtonProps, AppleCredential, AppleSignInService } from '@/services/appleSignIn';
import { radii, sizes, spacing, useTheme } from '@/theme';

import { getProxyOrigin } from '../proxyOrigin';
import { APPLE_PATH } from '../proxyPaths';
import { LEGACY_APPLE_IDENTITY, NEW_APPLE_IDENTITY } from './appleIdentities';

// The system localizes the real button.
const BUTTON_LABELS: Record<Language, string> = {
  en: 'Sign in with Apple',
  fr: 'Se connecter avec Apple',
  ht: 'Konekte ak Apple',
};

let selectedIdentity = NEW_APPLE_IDENTITY;

async function requestCredential(nonce: string): Promise<AppleCredential> {
  const { sub, email, fullName } = selectedIdentity;
  const url = `${getProxyOrigin()}${APPLE_PATH}/credentials`;
  const { data } = await axios.post<Omit<AppleCredential, 'fullName'>>(url, { sub, email, nonce });
  return { ...data, fullName };
}

function FakeAppleButton({ onPress }: AppleButtonProps): ReactElement {
  const label = BUTTON_LABELS[useLanguage()];
  const isDark = useTheme().scheme === 'dark';
  const [backgroundColor, color] = isDark ? ['white', 'black'] : ['black', 'white'];

  function chooseIdentity(): void {
    showActionSheet({
      title: 'Test Apple ID',
      actions: [NEW_APPLE_IDENTITY, LEGACY_APPLE_IDENTITY].map((identity) => ({
        icon: 'logo-apple',
        label: identity.sub,
        description: identity.email,
        onPress(): void {
          selectedIdentity = identity;
          onPress();
        },
      })),
    });
  }

  return (
    <PressableScale onPress={chooseIdentity} style={[styles.button, { backgroundColor }]}>
      <Icon name="logo-apple" tint={color} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    height: sizes.control,
    borderRadius: radii.control,
  },
  label: { fontSize: 16 },
});

/** Offers two test Apple IDs, whose tokens the development Apple server signs. */
export const fakeAppleSignIn: AppleSignInService = {
  isAvailable: async () => true,
  requestCredential,
  Button: FakeAppleButton,
};
