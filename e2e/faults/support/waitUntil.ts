import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 90_000;

export async function waitUntil(description: string, isMet: () => unknown): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs)
      throw new Error(`Not true within ${TIMEOUT_MS} ms: ${description}.`);
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
  }
}
