import { randomUUID } from 'node:crypto';

import type { Backend } from '../backend';
import { signIdentityToken } from '../backend/appleServer';
import { runSql } from '../backend/database';
import { LEGACY_APPLE_IDENTITY } from '../fakes/appleIdentities';
import { createApiClient, readBody } from './apiClient';

/** Creates an Apple account that the app asks for the "Update your account" step. */
export async function seedLegacyAppleUser({ server, databaseName }: Backend): Promise<void> {
  const { sub, email } = LEGACY_APPLE_IDENTITY;
  const nonce = randomUUID();
  const identityToken = await signIdentityToken({ sub, email, nonce });
  const { accessToken, user } = await readBody(
    createApiClient(server.url).POST('/auth/apple', {
      body: { identityToken, nonce, acceptedTerms: true },
    }),
  );
  await createApiClient(server.url, accessToken).PATCH('/me', {
    body: { displayName: 'Yves Marcelin' },
  });

  // No route produces this state: only accounts that predate the step have it.
  await runSql(databaseName, 'UPDATE users SET profile_update_done = false WHERE id = $1', [
    user.id,
  ]);
}
