import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useIsLargeText,
} from '@/theme';

import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The group name that screen readers speak. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrapped]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            haptic
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'foreground' : 'foregroundSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {option.label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  wrapped: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - 3,
  },
  // A shadow is invisible on the dark track, so an outline marks the selection there.
  selected:
    scheme === 'dark'
      ? { backgroundColor: colors.divider, boxShadow: `inset 0px 0px 0px 1px ${colors.outline}` }
      : { backgroundColor: colors.card, boxShadow: '0px 1px 4px rgba(11, 22, 51, 0.18)' },
}));
