import { getLocales } from 'expo-localization';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';

const KM_PER_MILE = 1.609344;
const MILE_REGION_CODES = ['US', 'GB', 'PR', 'VI', 'VG', 'BS', 'TC', 'KY', 'LR', 'MM'];
const MIN_SHOWN_DISTANCE = 0.1;

/** Returns a function that formats kilometers in the unit of the device's region. */
export function useDistanceFormatter(): (distanceKm: number) => string {
  const { t } = useTranslation('nearMe');
  const { formatNumber } = useFormatters();
  const [usesMiles] = useState(() => MILE_REGION_CODES.includes(getLocales()[0].regionCode ?? ''));

  return useCallback(
    (distanceKm) => {
      const distance = Math.max(
        usesMiles ? distanceKm / KM_PER_MILE : distanceKm,
        MIN_SHOWN_DISTANCE,
      );
      return t(usesMiles ? 'miles' : 'kilometers', {
        value: formatNumber(distance, distance < 10 ? 1 : 0),
      });
    },
    [t, formatNumber, usesMiles],
  );
}
