import { useFormatters } from '@/i18n';

export interface HomeLocation {
  homeCity?: string | null;
  homeCountry?: string | null;
}

/** Returns "Montréal, Canada", or undefined for a user without a home city. */
export function useHomeLabel({ homeCity, homeCountry }: HomeLocation): string | undefined {
  const { formatCountry } = useFormatters();
  return homeCity && homeCountry ? `${homeCity}, ${formatCountry(homeCountry)}` : undefined;
}
