import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckIndicator, PressableScale, Text } from '@/components/ui';
import { spacing } from '@/theme';

interface SelectableRowProps {
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  checked: boolean;
  disabled?: boolean;
  onToggle: () => void;
}

export function SelectableRow({
  avatar,
  title,
  subtitle,
  checked,
  disabled = false,
  onToggle,
}: SelectableRowProps): ReactElement {
  return (
    <PressableScale
      haptic
      feedback="highlight"
      role="checkbox"
      aria-label={title}
      aria-checked={checked}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={() => onToggle()}
      style={styles.row}
    >
      {avatar}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="foregroundSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!disabled && <CheckIndicator checked={checked} shape="round" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
