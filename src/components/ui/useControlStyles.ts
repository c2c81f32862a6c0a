import { createThemedStyles, radii, sizes, spacing } from '@/theme';

/** The box that text fields, search fields and selects share. */
export const useControlStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `0px 0px 0px 1px ${colors.error}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.field },
  trailingButton: { marginRight: -10 },
}));
