import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useReducedMotion } from '@/theme';

import { triggerHaptic } from './haptics';

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  feedback?: 'scale' | 'highlight';
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PressableScale({
  feedback = 'scale',
  haptic = false,
  onPress,
  style,
  ...props
}: PressableScaleProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const pressedStyle =
    feedback === 'highlight'
      ? styles.highlighted
      : [styles.dimmed, !isMotionReduced && styles.scaled];

  function handlePress(event: GestureResponderEvent): void {
    if (haptic) triggerHaptic('selection');
    onPress?.(event);
  }

  return (
    <Pressable
      role={props.accessibilityRole ? undefined : 'button'}
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dimmed: { opacity: 0.85 },
  scaled: { transform: [{ scale: 0.975 }] },
  highlighted: { backgroundColor: colors.field },
}));
