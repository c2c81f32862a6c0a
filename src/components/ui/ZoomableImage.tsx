import { Image, type ImageProps } from 'expo-image';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;

interface ZoomableImageProps extends Pick<
  ImageProps,
  'source' | 'cachePolicy' | 'onLoad' | 'onError'
> {
  label: string;
  zoomLabel: string;
  /** A horizontal swipe at normal scale: 1 is toward the next image and -1 the previous one. */
  onSwipe: (step: number) => void;
  onSwipeDown: () => void;
  ref?: Ref<ViewInstance>;
}

export function ZoomableImage({
  label,
  zoomLabel,
  onSwipe,
  onSwipeDown,
  ref,
  ...imageProps
}: ZoomableImageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const animateToScale = (targetScale: number): void => {
    'worklet';
    const maxOffsetX = (width * (targetScale - 1)) / 2;
    const maxOffsetY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxOffsetY, maxOffsetY)));
  };

  const toggleZoom = (): void => {
    'worklet';
    animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE);
  };

  const pinch = usePinchGesture({
    onUpdate: (event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
    },
    onDeactivate: () => {
      animateToScale(scale.get());
    },
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: (event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    },
    onDeactivate: ({ translationX, translationY }) => {
      animateToScale(scale.get());
      if (scale.get() > 1) return;
      if (translationY > Math.max(SWIPE_DISTANCE, Math.abs(translationX))) {
        scheduleOnRN(onSwipeDown);
      } else if (Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, onActivate: toggleZoom });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={ref}
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[{ name: 'activate', label: zoomLabel }]}
        onAccessibilityAction={toggleZoom}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image {...imageProps} contentFit="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'none' },
});
