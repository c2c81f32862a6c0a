import { create } from 'zustand';

import { registerUserStore } from '@/lib/userData';
import type { LocationResult, LocationService } from '@/services/location';

type NearMeState = { status: 'off' | 'locating' } | LocationResult;

/** Never persisted: the position exists only in memory. */
export const useNearMeStore = create<NearMeState>(() => ({ status: 'off' }));
registerUserStore(useNearMeStore);

export async function startNearMe(location: LocationService): Promise<void> {
  const locatingState: NearMeState = { status: 'locating' };
  useNearMeStore.setState(locatingState, true);
  const result = await location.readPosition();
  // Near me may have been stopped or restarted during the read.
  if (useNearMeStore.getState() === locatingState) useNearMeStore.setState(result, true);
}

export function stopNearMe(): void {
  useNearMeStore.setState({ status: 'off' }, true);
}
