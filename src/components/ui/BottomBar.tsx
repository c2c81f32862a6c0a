import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

export function BottomBar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = spacing.md + useBottomBarInset();
  return <View {...props} style={[styles.bar, { paddingBottom }, style]} />;
}

/** The part of the bar's padding that clears the home indicator. The keyboard may cover it. */
export function useBottomBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.xs, 0);
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
