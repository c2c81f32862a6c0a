import { Portal } from '@gorhom/portal';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { createThemedStyles } from '@/theme';

import { LayerFocusContext, useLayerFocus } from './layerFocus';
import { useOverlayRegistration } from './overlayStack';

export const OVERLAY_TRANSITION_MS = 200;

interface OverlayProps {
  /** One descendant takes `useSetFocusTarget()` as its `ref`; screen readers start there. */
  children: ReactNode;
  label: string | undefined;
  role?: 'dialog' | 'alertdialog';
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onRequestClose: () => void;
}

/**
 * A modal layer over the whole app. It is a portal, not a native `Modal`, because iOS cannot
 * present a second modal or a system picker while a modal is being dismissed.
 */
export function Overlay({
  children,
  label,
  role = 'dialog',
  onRequestClose,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  // The portal host renders its overlays as an array, where they would otherwise share state.
  const overlayKey = useId();
  const { isCovered } = useOverlayRegistration(true);
  const setFocusTarget = useLayerFocus(!isCovered);

  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    if (isCovered) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return (): void => subscription.remove();
  }, [isCovered, onRequestClose]);

  return (
    <Portal>
      <View
        key={overlayKey}
        role={role}
        aria-label={label}
        aria-hidden={isCovered}
        // iOS would flatten this view away, and its escape handler with it.
        collapsable={false}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(OVERLAY_TRANSITION_MS)}
          exiting={FadeOut.duration(OVERLAY_TRANSITION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable accessible={false} onPress={() => onRequestClose()} style={styles.backdrop} />
        </Animated.View>
        <LayerFocusContext value={setFocusTarget}>{children}</LayerFocusContext>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
