import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Checkbox, IconButton } from '@/components/ui';
import { spacing } from '@/theme';

import {
  addRange,
  isOpenAllDay,
  MAX_RANGES_PER_DAY,
  replaceItem,
  setOpenAllDay,
  type Schedule,
  type TimeRange,
} from '../schedules';
import { DayPicker } from './DayPicker';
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
  const { days, ranges } = schedule;
  const isAllDay = isOpenAllDay(schedule);

  function replaceRange(index: number, range: TimeRange | null): void {
    onChange({ days, ranges: replaceItem(ranges, index, range) });
  }

  return (
    <Card style={styles.card}>
      <DayPicker selectedDays={days} onToggle={onToggleDay} />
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

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, marginTop: -spacing.xs },
  options: { flex: 1 },
  addButton: { alignSelf: 'flex-start', gap: 14, paddingHorizontal: 3 },
});
