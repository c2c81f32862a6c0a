import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles, useReducedMotion } from '@/theme';

import { triggerHaptic } from './haptics';
import { useSetFocusTarget } from './layerFocus';

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  feedback?: 'scale' | 'highlight';
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ViewInstance>;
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
  const setFocusTarget = useSetFocusTarget();
  const pressedStyle =
    feedback === 'highlight'
      ? styles.highlighted
      : [styles.dimmed, !isMotionReduced && styles.scaled];

  function handlePress(event: GestureResponderEvent): void {
    if (haptic) triggerHaptic('selection');
    // If the press opens an overlay, the screen reader returns here when it closes.
    setFocusTarget(event.currentTarget as ViewInstance);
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
