import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import {
  getIsoWeekday,
  getMinuteOfWeek,
  ISO_WEEKDAYS,
  parseMinuteOfDay,
} from '../../hours/weekTime';
import type { Hours } from '../../types';

interface WeekScheduleProps {
  hours: Hours;
  timeZone: string;
  city: string;
}

export function WeekSchedule({ hours, timeZone, city }: WeekScheduleProps): ReactElement {
  const { t } = useTranslation('listings');
  const { formatTimeOfDay, formatWeekday } = useFormatters();
  const isLargeText = useIsLargeText();
  const minuteOfWeek = getMinuteOfWeek(useCurrentMinute(), timeZone);
  const currentWeekday = minuteOfWeek === null ? null : getIsoWeekday(minuteOfWeek);

  function formatInterval({ opens, closes }: Hours['intervals'][number]): string {
    if (opens === '00:00' && closes === '00:00') return t('hours.openAllDay');
    return [opens, closes].map((time) => formatTimeOfDay(parseMinuteOfDay(time))).join(' – ');
  }

  return (
    <View style={styles.schedule}>
      {ISO_WEEKDAYS.map((isoWeekday) => {
        const variant = isoWeekday === currentWeekday ? 'bodyStrong' : 'body';
        const intervals = hours.intervals
          .filter(({ day }) => day === isoWeekday)
          .sort((first, second) => parseMinuteOfDay(first.opens) - parseMinuteOfDay(second.opens));
        const isClosed = intervals.length === 0;
        return (
          <View key={isoWeekday} accessible style={!isLargeText && styles.day}>
            <Text variant={variant}>{formatWeekday(isoWeekday)}</Text>
            <Text
              variant={variant}
              color={isClosed ? 'foregroundSecondary' : 'foreground'}
              align={isLargeText ? 'left' : 'right'}
              style={styles.times}
            >
              {isClosed ? t('hours.closed') : intervals.map(formatInterval).join('\n')}
            </Text>
          </View>
        );
      })}
      <Text variant="caption" color="foregroundSecondary">
        {hours.byAppointment ? `${t('hours.alsoByAppointment')} ` : null}
        {t('hours.localTime', { city })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: {
    gap: spacing.sm,
    paddingLeft: 50,
    paddingRight: spacing.lg,
    paddingBottom: spacing.lg,
  },
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  times: { flexGrow: 1, flexShrink: 1 },
});
