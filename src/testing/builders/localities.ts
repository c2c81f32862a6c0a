import type { Locality } from '@/features/localities';

export function buildLocality(overrides: Partial<Locality> = {}): Locality {
  return {
    localityId: 5117891,
    label: 'Flatbush, Brooklyn, New York, United States',
    title: 'Flatbush',
    subtitle: 'Brooklyn, New York, United States',
    neighborhood: 'Flatbush',
    city: 'Brooklyn',
    region: 'New York',
    country: 'US',
    metro: 'New York',
    timeZone: 'America/New_York',
    lat: 40.652,
    lng: -73.959,
    ...overrides,
  };
}
