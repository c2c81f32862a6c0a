import type { CurrentUser } from '@/api';

import type { HomeCity } from './schemas';

export function getHomeCity({
  homeLocalityId,
  homeCity,
  homeCountry,
}: CurrentUser): HomeCity | null {
  if (homeLocalityId === null || homeCity === null || homeCountry === null) return null;
  return { localityId: homeLocalityId, name: homeCity, country: homeCountry };
}
