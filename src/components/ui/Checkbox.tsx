import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { CheckIndicator } from './CheckIndicator';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Replaces the visible label. It is outside the control, so its links stay reachable. */
  children?: ReactNode;
}

export function Checkbox({ label, checked, onChange, children }: CheckboxProps): ReactElement {
  return (
    <View style={styles.row}>
      <PressableScale
        haptic
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        hitSlop={{ left: spacing.md, right: spacing.md }}
        onPress={() => onChange(!checked)}
        style={[styles.row, !children && styles.fill]}
      >
        <CheckIndicator checked={checked} />
        {!children && <Text style={styles.fill}>{label}</Text>}
      </PressableScale>
      {children ? <View style={styles.fill}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  fill: { flex: 1 },
});
