import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '@/theme';

import { PressableScale } from './PressableScale';
import { RowContent, rowStyles, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control; the platform switch inside it only shows the state. */
export function SwitchRow({
  value,
  onChange,
  disabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PressableScale
      haptic
      feedback="highlight"
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.subtitle ?? undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[rowStyles.row, disabled && rowStyles.disabled]}
    >
      <RowContent {...contentProps} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.outline, true: colors.accent }}
          ios_backgroundColor={colors.outline}
          thumbColor={colors.onScrim}
        />
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
