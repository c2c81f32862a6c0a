import { randomUUID } from 'expo-crypto';

import { api, startSession } from '@/api';
import { saveDraft } from '@/lib/drafts';
import type { AppleSignInService } from '@/services/appleSignIn';

import { SUGGESTED_NAME_DRAFT_KEY } from '../hooks/useSuggestedName';

/** Resolves without a session when the user cancels Apple's prompt. */
export async function signInWithApple(appleSignIn: AppleSignInService): Promise<void> {
  const nonce = randomUUID();
  const credential = await appleSignIn.requestCredential(nonce);
  if (!credential) return;

  const { identityToken, authorizationCode, fullName } = credential;
  const body = { identityToken, authorizationCode, nonce, acceptedTerms: true };
  await startSession(await api.post('/auth/apple', { body }));
  if (fullName) saveDraft(SUGGESTED_NAME_DRAFT_KEY, fullName);
}
