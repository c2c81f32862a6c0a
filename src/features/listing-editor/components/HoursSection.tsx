import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FormField, RowGroup, SwitchRow, Text } from '@/components/ui';
import { ISO_WEEKDAYS, useInlineWeekdayFormatter } from '@/features/listings';
import { spacing } from '@/theme';

import type { ListingSectionProps } from '../listingForm';
import { addSchedule, getClosedDays, replaceItem, toggleDay, type Schedule } from '../schedules';
import { FormSection } from './FormSection';
import { ScheduleCard } from './ScheduleCard';

export function HoursSection({ form: { control } }: ListingSectionProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  return (
    <FormSection icon="time-outline" title={t('hours.title')} description={t('hours.description')}>
      <FormField
        control={control}
        name="hours"
        render={({ value, onChange }) => <ScheduleList schedules={value} onChange={onChange} />}
      />
      <FormField
        control={control}
        name="byAppointment"
        render={(field) => (
          <RowGroup>
            <SwitchRow icon="calendar-outline" title={t('hours.byAppointment')} {...field} />
          </RowGroup>
        )}
      />
    </FormSection>
  );
}

interface ScheduleListProps {
  schedules: Schedule[];
  onChange: (schedules: Schedule[]) => void;
}

function ScheduleList({ schedules, onChange }: ScheduleListProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  const formatWeekday = useInlineWeekdayFormatter();
  const hasSchedule = schedules.length > 0;
  const closedDayNames = getClosedDays(schedules).map(formatWeekday);

  return (
    <View style={styles.list}>
      {schedules.map((schedule, index) => (
        <ScheduleCard
          key={index}
          schedule={schedule}
          onChange={(changedSchedule) => onChange(replaceItem(schedules, index, changedSchedule))}
          onToggleDay={(day) => onChange(toggleDay(schedules, index, day))}
          onRemove={() => onChange(replaceItem(schedules, index, null))}
        />
      ))}
      {hasSchedule && closedDayNames.length > 0 && (
        <Text variant="caption" color="foregroundSecondary">
          {t('hours.closedDays', { days: closedDayNames.join(', ') })}
        </Text>
      )}
      {schedules.length < ISO_WEEKDAYS.length && (
        <Button
          variant="tonal"
          icon="add"
          label={hasSchedule ? t('hours.addSchedule') : t('hours.addFirstSchedule')}
          onPress={() => onChange(addSchedule(schedules))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
