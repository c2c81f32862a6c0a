import type { Coordinates } from '@/lib/coordinates';

/** "disabled": location services are off. "unavailable": no fix arrived before the timeout. */
export type LocationFailure = 'denied' | 'disabled' | 'unavailable';

export type LocationResult =
  { status: 'located'; position: Coordinates } | { status: LocationFailure };

export interface LocationService {
  /** Reads one position, after asking for permission if the user has not decided. Never rejects. */
  readPosition: () => Promise<LocationResult>;
}
