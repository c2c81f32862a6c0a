import { getFormatters } from '@/i18n';

import type { ListingSummary } from './types';

/** Countries whose cities are customarily named with their state or province. */
const REGION_COUNTRY_CODES = ['US', 'CA'];

/** "Flatbush, Brooklyn", "Newark, New Jersey" or "Jacmel, Haiti". */
export function formatListingLocality({
  neighborhood,
  city,
  region,
  country,
}: Pick<ListingSummary, 'neighborhood' | 'city' | 'region' | 'country'>): string {
  if (neighborhood && neighborhood !== city) return `${neighborhood}, ${city}`;
  const usesRegion = REGION_COUNTRY_CODES.includes(country) && region !== '';
  return `${city}, ${usesRegion ? region : getFormatters().formatCountry(country)}`;
}
