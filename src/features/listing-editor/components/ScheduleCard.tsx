import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Checkbox, IconButton, PressableScale, Text } from '@/components/ui';
import { ISO_WEEKDAYS } from '@/features/listings';
import { useFormatters } from '@/i18n';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import {
  addRange,
  isOpenAllDay,
  MAX_RANGES_PER_DAY,
  replaceItem,
  setOpenAllDay,
  type Schedule,
  type TimeRange,
} from '../schedules';
import { TimeRangeRow } from './TimeRangeRow';

interface ScheduleCardProps {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
  onToggleDay: (day: number) => void;
  onRemove: () => void;
}

export function ScheduleCard({
  schedule,
  onChange,
  onToggleDay,
  onRemove,
}: ScheduleCardProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  const styles = useStyles();
  const { days, ranges } = schedule;
  const isAllDay = isOpenAllDay(schedule);

  function replaceRange(index: number, range: TimeRange | null): void {
    onChange({ days, ranges: replaceItem(ranges, index, range) });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.days}>
        {ISO_WEEKDAYS.map((day) => (
          <DayToggle key={day} day={day} checked={days.includes(day)} onToggle={onToggleDay} />
        ))}
      </View>
      {!isAllDay &&
        ranges.map((range, index) => (
          <TimeRangeRow
            key={index}
            range={range}
            onChange={(changedRange) => replaceRange(index, changedRange)}
            onRemove={ranges.length > 1 ? () => replaceRange(index, null) : undefined}
          />
        ))}
      <View style={styles.footer}>
        <View style={styles.options}>
          {!isAllDay && ranges.length < MAX_RANGES_PER_DAY && (
            <Button
              variant="text"
              size="compact"
              icon="add"
              label={t('hours.addRange')}
              onPress={() => onChange(addRange(schedule))}
              style={styles.addButton}
            />
          )}
          <Checkbox
            label={t('hours.allDay')}
            checked={isAllDay}
            onChange={(checked) => onChange(setOpenAllDay(schedule, checked))}
          />
        </View>
        <IconButton
          color="error"
          icon="trash-outline"
          label={t('hours.removeSchedule')}
          onPress={onRemove}
        />
      </View>
    </Card>
  );
}

interface DayToggleProps {
  day: number;
  checked: boolean;
  onToggle: (day: number) => void;
}

function DayToggle({ day, checked, onToggle }: DayToggleProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  return (
    <PressableScale
      haptic
      role="checkbox"
      aria-label={formatWeekday(day, 'long')}
      aria-checked={checked}
      onPress={() => onToggle(day)}
      style={[styles.day, checked && styles.checkedDay]}
    >
      <Text variant="captionStrong" color={checked ? 'onAccent' : 'foregroundSecondary'}>
        {formatWeekday(day, 'short')}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md, padding: spacing.md },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  checkedDay: { backgroundColor: colors.accent },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: -spacing.xs },
  options: { flex: 1 },
  addButton: { alignSelf: 'flex-start', gap: 14, paddingHorizontal: 3 },
}));
