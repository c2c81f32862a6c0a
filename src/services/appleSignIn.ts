import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name only on the first authorization. */
  fullName: string | null;
}

export interface AppleButtonProps {
  onPress: () => void;
}

export interface AppleSignInService {
  isAvailable: () => Promise<boolean>;
  /** Resolves to null when the user cancels. The identity token carries `nonce`. */
  requestCredential: (nonce: string) => Promise<AppleCredential | null>;
  Button: ComponentType<AppleButtonProps>;
}
