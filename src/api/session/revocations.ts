import { focusManager, onlineManager } from '@tanstack/react-query';

import { api } from '../client';
import { ApiError } from '../errors';
import { readPendingRevocations, writePendingRevocations } from './storage';

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Updates run one at a time, so that none overwrites another's result. */
function updatePendingRevocations(update: (refreshTokens: string[]) => string[]): Promise<void> {
  const result = lastUpdate.then(async () =>
    writePendingRevocations(update(await readPendingRevocations())),
  );
  lastUpdate = result.catch(() => undefined);
  return result;
}

/** Stores `refreshToken` apart from the session, where it is only ever sent to /auth/logout. */
export function enqueueRevocation(refreshToken: string): Promise<void> {
  return updatePendingRevocations((refreshTokens) => [...refreshTokens, refreshToken]);
}

async function sendRevocation(refreshToken: string): Promise<void> {
  try {
    await api.post('/auth/logout', { body: { refreshToken } });
  } catch (error) {
    if (error instanceof ApiError && error.isRetryable) return;
  }
  await updatePendingRevocations((refreshTokens) =>
    refreshTokens.filter((token) => token !== refreshToken),
  );
}

/** Never rejects. A revocation that may succeed later stays pending. */
export async function sendPendingRevocations(): Promise<void> {
  const refreshTokens = await readPendingRevocations();
  await Promise.allSettled(refreshTokens.map(sendRevocation));
}

/** Sends the pending revocations now, on reconnect and on foreground. Returns the stop function. */
export function startRevocationRetries(): () => void {
  function handleChange(isAvailable: boolean): void {
    if (isAvailable) void sendPendingRevocations();
  }

  void sendPendingRevocations();
  const subscriptions = [
    onlineManager.subscribe(handleChange),
    focusManager.subscribe(handleChange),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
