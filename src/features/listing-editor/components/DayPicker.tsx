import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { ISO_WEEKDAYS } from '@/features/listings';
import { useFormatters } from '@/i18n';
import { createThemedStyles, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing } from '@/theme';

/** The narrowest window, at the default text size, whose card fits seven touch targets in a row. */
const MIN_SINGLE_ROW_WIDTH = 390;

interface DayPickerProps {
  selectedDays: number[];
  onToggle: (day: number) => void;
}

export function DayPicker({ selectedDays, onToggle }: DayPickerProps): ReactElement {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const widthStyle =
    width / Math.max(fontScale, 1) < MIN_SINGLE_ROW_WIDTH ? styles.fourPerRow : styles.singleRow;

  return (
    <View style={styles.days}>
      {ISO_WEEKDAYS.map((day) => {
        const isSelected = selectedDays.includes(day);
        return (
          <PressableScale
            key={day}
            haptic
            role="checkbox"
            aria-label={formatWeekday(day, 'long')}
            aria-checked={isSelected}
            onPress={() => onToggle(day)}
            style={[styles.day, widthStyle, isSelected && styles.selectedDay]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onAccent' : 'foregroundSecondary'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {formatWeekday(day, 'short')}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  singleRow: { flex: 1 },
  fourPerRow: { flexGrow: 1, flexBasis: '22%' },
  selectedDay: { backgroundColor: colors.accent },
}));
