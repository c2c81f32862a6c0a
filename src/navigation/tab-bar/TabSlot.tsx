import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { spacing, useIsNarrowWindow } from '@/theme';

interface TabSlotProps extends Omit<ComponentProps<typeof PressableScale>, 'children'> {
  label: string;
  isSelected?: boolean;
  children: ReactNode;
}

/**
 * One of the bar's five slots. As in the system tab bars, the label does not grow with the text
 * size; iOS shows it enlarged on a long press instead.
 */
export function TabSlot({ label, isSelected, children, ...props }: TabSlotProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <PressableScale
      haptic
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.slot}
      {...props}
    >
      <View style={styles.icon}>{children}</View>
      <Text
        variant="captionStrong"
        color={isSelected ? 'accent' : 'foregroundSecondary'}
        align="center"
        maxFontSizeMultiplier={1}
        style={[styles.label, isNarrow && styles.narrowLabel]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  icon: { height: 28, alignSelf: 'center', justifyContent: 'flex-end' },
  // The longest label is wider than its slot on a 320-point screen.
  label: { fontSize: 11, lineHeight: 14, marginHorizontal: -spacing.sm },
  narrowLabel: { fontSize: 10 },
});
