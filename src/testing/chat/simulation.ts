/** Steps for tests that run a `FakeDevice` under Jest's fake timers. */
import type { Message } from '@/features/chat/types';

import { createDeferred } from '../deferred';
import type { FakeDevice } from './FakeDevice';

export const ALL_RETRIES_MS = 120_000;

export function advanceTime(durationMs = 10): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function listTexts(messages: Message[]): string[] {
  return messages.map(({ text }) => text);
}

export async function launchDevice(device: FakeDevice): Promise<void> {
  await device.launch();
  await advanceTime();
}

export async function restoreNetwork(device: FakeDevice): Promise<void> {
  device.setOffline(false);
  await advanceTime();
}

/** Holds every page in flight until the returned function is called. */
export function holdResponses(device: FakeDevice): () => Promise<void> {
  const { promise, resolve } = createDeferred<void>();
  device.waitForResponse = () => promise;
  return async () => {
    resolve();
    await advanceTime();
  };
}
