import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, IconButton } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import type { TimeRange } from '../schedules';
import { TimeSelect } from './TimeSelect';

interface TimeRangeRowProps {
  range: TimeRange;
  onChange: (range: TimeRange) => void;
  onRemove?: () => void;
}

export function TimeRangeRow({ range, onChange, onRemove }: TimeRangeRowProps): ReactElement {
  const { t } = useTranslation('listingEditor');
  const selectStyle = [styles.select, useIsLargeText() && styles.wideSelect];
  const isOvernight = range.closes <= range.opens && range.closes !== '00:00';

  return (
    <Field hint={isOvernight ? t('hours.closesNextDay') : undefined}>
      <View style={styles.row}>
        <View style={selectStyle}>
          <TimeSelect
            label={t('hours.opens')}
            value={range.opens}
            onChange={(opens) => onChange({ ...range, opens })}
          />
        </View>
        <View style={selectStyle}>
          <TimeSelect
            label={t('hours.closes')}
            value={range.closes}
            onChange={(closes) => onChange({ ...range, closes })}
          />
        </View>
        {onRemove && (
          <IconButton
            variant="plain"
            color="foregroundSecondary"
            icon="remove-circle-outline"
            label={t('hours.removeRange')}
            onPress={onRemove}
            style={styles.removeButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  select: { flex: 1 },
  wideSelect: { minWidth: '70%' },
  removeButton: { alignSelf: 'flex-end', marginBottom: spacing.xs, marginHorizontal: -spacing.sm },
});
