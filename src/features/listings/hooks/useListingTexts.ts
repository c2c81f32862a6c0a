import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';

import { formatListingLocality } from '../formatListingLocality';
import type { ListingSummary } from '../types';
import { useOpeningSummary, type OpeningSummary } from './useOpeningSummary';

interface ListingTexts {
  /** "Restaurant · Flatbush, Brooklyn" */
  subtitle: string;
  /** "4.7 (128)"; null without reviews. */
  rating: string | null;
  opening: OpeningSummary | null;
  accessibleLabel: string;
}

/** The texts that a listing's card and row share. */
export function useListingTexts(listing: ListingSummary, distance?: string): ListingTexts {
  const { t } = useTranslation('listings');
  const { formatNumber } = useFormatters();
  const opening = useOpeningSummary(listing);
  const category = t(`categories.${listing.category}`);
  const locality = formatListingLocality(listing);
  const average = formatNumber(listing.ratingAvg, 1);
  const isRated = listing.ratingCount > 0;

  const spokenParts = [
    listing.name,
    listing.verified && t('verified'),
    category,
    locality,
    distance,
    isRated && t('spokenRating', { average, count: listing.ratingCount }),
    opening?.label,
    opening?.detail,
  ];

  return {
    subtitle: `${category} · ${locality}`,
    rating: isRated ? `${average} (${formatNumber(listing.ratingCount)})` : null,
    opening,
    accessibleLabel: spokenParts.filter(Boolean).join(', '),
  };
}
