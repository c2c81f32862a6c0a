import type { LocationResult, LocationService } from '@/services/location';

export function createFakeLocation(result: LocationResult): jest.Mocked<LocationService> {
  return { readPosition: jest.fn(async () => result) };
}
