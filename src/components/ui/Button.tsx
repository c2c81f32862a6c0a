import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  MAX_CONTROL_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const contentColors = {
  primary: 'onAccent',
  secondary: 'foreground',
  tonal: 'accent',
  text: 'accent',
  destructive: 'error',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof contentColors;
  size?: 'regular' | 'compact';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  style,
  'aria-label': accessibleLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = disabled ? 'foregroundSecondary' : contentColors[variant];
  const fillStyle = disabled && variant !== 'text' ? styles.disabled : styles[variant];

  return (
    <PressableScale
      aria-label={accessibleLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fillStyle, style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!loading && icon && <Icon name={icon} size={19} color={contentColor} />}
      <Text
        variant="bodyStrong"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

export function PillButton(props: Omit<ButtonProps, 'size' | 'style'>): ReactElement {
  const styles = useStyles();
  return <Button variant="secondary" {...props} size="compact" style={styles.pill} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control },
  compact: { minHeight: sizes.touchTarget, gap: 6 },
  pill: { borderRadius: radii.pill },
  primary: { backgroundColor: colors.accent, ...shadows.accent },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  tonal: { backgroundColor: colors.accentContainer },
  text: { paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.errorContainer },
  disabled: { backgroundColor: colors.field },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16 },
}));
