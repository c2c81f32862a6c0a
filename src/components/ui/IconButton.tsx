import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, useTheme, type ColorName } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const iconColors = {
  outlined: 'foreground',
  plain: 'accent',
  filled: 'onAccent',
  scrim: 'onScrim',
} as const satisfies Record<string, ColorName>;

export interface IconButtonProps extends Pick<PressableScaleProps, 'ref'> {
  icon: IconName;
  /** The name that screen readers speak. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof iconColors;
  color?: ColorName;
  shape?: 'round' | 'square';
  badgeCount?: number;
  selected?: boolean;
  disabled?: boolean;
  loading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  color = iconColors[variant],
  shape = 'round',
  badgeCount = 0,
  selected,
  disabled = false,
  loading = false,
  style,
  ref,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <PressableScale
      ref={ref}
      aria-label={label}
      aria-selected={selected}
      aria-busy={loading}
      disabled={disabled || loading}
      haptic={selected !== undefined}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], styles[variant], disabled && styles.disabled, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={variant === 'plain' ? 24 : 21} color={color} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  round: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  square: { width: 50, height: 50, borderRadius: radii.control },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  plain: { backgroundColor: 'transparent' },
  filled: { backgroundColor: colors.accent },
  scrim: { backgroundColor: colors.scrim },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -6, right: -6 },
}));
