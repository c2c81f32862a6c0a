import { useCurrentUser } from '@/api';
import type { Coordinates } from '@/lib/coordinates';

import { useNearMeStore } from '../store/nearMeStore';

/** What the directory is sorted from. Both fields are null while Near me is off. */
export interface DistanceOrigin {
  position: Coordinates | null;
  /** The fallback after the position could not be read. */
  homeLocalityId: number | null;
}

export function useDistanceOrigin(): DistanceOrigin {
  const state = useNearMeStore();
  const { homeLocalityId } = useCurrentUser();
  if (state.status === 'located') return { position: state.position, homeLocalityId: null };
  const hasFailed = state.status !== 'off' && state.status !== 'locating';
  return { position: null, homeLocalityId: hasFailed ? homeLocalityId : null };
}
