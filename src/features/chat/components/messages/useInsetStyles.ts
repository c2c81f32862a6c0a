import { createThemedStyles, spacing } from '@/theme';

/** The frame of a block inside a bubble: a quote, photos or a link preview. */
export const useInsetStyles = createThemedStyles(({ colors }) => ({
  inset: {
    marginHorizontal: -spacing.xs,
    borderRadius: 11,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  onAccent: { backgroundColor: colors.accentPressed },
}));
