import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const contentColors = {
  neutral: 'foreground',
  accent: 'accent',
  selected: 'onAccent',
} as const satisfies Record<string, ColorName>;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  tone?: 'neutral' | 'accent';
  loading?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  selected,
  tone = 'neutral',
  loading = false,
  role = 'button',
  'aria-label': accessibleLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = selected ? 'selected' : tone;
  const contentColor = contentColors[appearance];
  const selectionProps =
    role === 'button' ? { 'aria-selected': selected } : { 'aria-checked': selected };

  return (
    <PressableScale
      haptic
      role={role}
      aria-label={accessibleLabel}
      aria-busy={loading}
      {...selectionProps}
      onPress={() => onPress()}
      style={[styles.chip, styles[appearance]]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!loading && icon && <Icon name={icon} size={17} color={contentColor} />}
      <Text variant="bodyStrong" color={contentColor} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </PressableScale>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling, and adds no screen gutter. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap = false }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  neutral: { backgroundColor: colors.card, borderColor: colors.divider },
  accent: { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flexShrink: 1, fontSize: 14 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
