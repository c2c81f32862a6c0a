import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const detailRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 13,
  },
  text: { flex: 1 },
});
