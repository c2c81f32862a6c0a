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
  const { formatCountry, formatPlace } = getFormatters();
  const cityName = formatPlace(city, country);
  if (neighborhood && neighborhood !== city)
    return `${formatPlace(neighborhood, country)}, ${cityName}`;
  const usesRegion = REGION_COUNTRY_CODES.includes(country) && region !== '';
  return `${cityName}, ${usesRegion ? formatPlace(region, country) : formatCountry(country)}`;
}
