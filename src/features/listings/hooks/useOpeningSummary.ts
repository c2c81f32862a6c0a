import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n';
import type { ColorName } from '@/theme';

import { getOpeningStatus } from '../hours/openingStatus';
import type { ListingSummary } from '../types';
import { useCurrentMinute } from './useCurrentMinute';
import { useInlineWeekdayFormatter } from './useInlineWeekdayFormatter';

const OPENING_KEYS_BY_DAY_OFFSET = ['hours.opensToday', 'hours.opensTomorrow'] as const;

export interface OpeningSummary {
  /** "Open" */
  label: string;
  color: ColorName;
  /** "Closes 2 AM" */
  detail?: string;
}

/** Whether the listing is open now, in words. Null when that is unknown. */
export function useOpeningSummary(listing: ListingSummary): OpeningSummary | null {
  const { t } = useTranslation('listings');
  const formatWeekday = useInlineWeekdayFormatter();
  const { formatTimeOfDay } = useFormatters();
  const status = getOpeningStatus(listing, useCurrentMinute());

  switch (status.kind) {
    case 'unknown':
      return null;
    case 'byAppointment':
      return { label: t('hours.byAppointment'), color: 'foreground' };
    case 'openAllDay':
      return { label: t('hours.openAllDay'), color: 'positive' };
    case 'open': {
      const detail = t('hours.closes', { time: formatTimeOfDay(status.closesAt) });
      return { label: t('hours.open'), color: 'positive', detail };
    }
    case 'closed': {
      const detail = t(OPENING_KEYS_BY_DAY_OFFSET[status.dayOffset] ?? 'hours.opensOn', {
        time: formatTimeOfDay(status.opensAt),
        weekday: formatWeekday(status.isoWeekday),
      });
      return { label: t('hours.closed'), color: 'error', detail };
    }
  }
}
