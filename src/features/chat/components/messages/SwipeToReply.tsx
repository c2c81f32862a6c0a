import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconDisc, triggerHaptic } from '@/components/ui';
import { spacing, useReducedMotion } from '@/theme';

const ACTIVATION_DISTANCE = 14;
const MAX_VERTICAL_DISTANCE = 12;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
/** The screen edge is left to the system's back gesture. */
const EDGE_WIDTH = 24;

interface SwipeToReplyProps {
  enabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ enabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const distance = useSharedValue(0);

  const pan = usePanGesture({
    enabled,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    hitSlop: { left: -EDGE_WIDTH },
    onUpdate: ({ translationX }) => {
      const crossesThreshold = distance.get() < REPLY_DISTANCE && translationX >= REPLY_DISTANCE;
      if (crossesThreshold) scheduleOnRN(triggerHaptic, 'impact');
      distance.set(clamp(translationX, 0, MAX_DISTANCE));
    },
    onDeactivate: ({ canceled }) => {
      if (!canceled && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: 180 }));
    },
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: isMotionReduced ? 0 : distance.get() }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    opacity: Math.min(distance.get() / REPLY_DISTANCE, 1),
  }));

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false}>
        <Animated.View style={contentStyle}>{children}</Animated.View>
        {/* Above the bubble, which does not move aside under reduced motion. */}
        <Animated.View style={[styles.icon, iconStyle]}>
          <IconDisc icon="arrow-undo" size={36} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
