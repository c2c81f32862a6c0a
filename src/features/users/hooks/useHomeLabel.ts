import { useFormatters } from '@/i18n';

export interface HomeLocation {
  homeCity?: string | null;
  homeCountry?: string | null;
}

/** Returns "Montréal, Canada", or undefined for a user without a home city. */
export function useHomeLabel({ homeCity, homeCountry }: HomeLocation): string | undefined {
  const { formatCountry, formatPlace } = useFormatters();
  if (!homeCity || !homeCountry) return undefined;
  return `${formatPlace(homeCity, homeCountry)}, ${formatCountry(homeCountry)}`;
}
