import type { StoreApi } from 'zustand';

import { clearUserStorage } from './userStorage';

const resetCallbacks = new Set<() => void>();

/** Registers a reset of state that belongs to the signed-in user. Returns the unregister function. */
export function registerUserDataReset(reset: () => void): () => void {
  resetCallbacks.add(reset);
  return () => void resetCallbacks.delete(reset);
}

export function registerUserStore<State>(store: StoreApi<State>): void {
  registerUserDataReset(() => store.setState(store.getInitialState(), true));
}

/** Erases the user's data. Memory goes first, because resetting a persisted store writes it. */
export async function clearUserData(): Promise<void> {
  // A reset that fails, such as a native file deletion, must not leave the other data in place.
  void Promise.allSettled([...resetCallbacks].map(async (reset) => reset()));
  await clearUserStorage();
}
