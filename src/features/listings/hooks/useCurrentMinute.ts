import { useSyncExternalStore } from 'react';

const MINUTE_MS = 60_000;
const POLL_INTERVAL_MS = 5_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The timestamp of the current minute's start. The caller renders again when it changes. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
