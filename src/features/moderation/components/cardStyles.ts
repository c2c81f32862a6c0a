import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

export const cardStyles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
