import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo, type HostInstance } from 'react-native';

// Longer than a layer's transition, because a screen reader ignores a view that is off screen.
const FOCUS_DELAY_MS = 400;

type SetFocusTarget = (view: HostInstance | null) => void;

export const LayerFocusContext = createContext<SetFocusTarget>(() => undefined);

/**
 * Moves the screen reader's focus to a layer's target each time the layer comes to the top. A layer
 * is an overlay, or the screens under all overlays. Returns the setter of that target.
 */
export function useLayerFocus(isOnTop: boolean): SetFocusTarget {
  const targetRef = useRef<HostInstance>(null);

  useEffect(() => {
    if (!isOnTop) return undefined;
    const timer = setTimeout(() => {
      if (targetRef.current) AccessibilityInfo.sendAccessibilityEvent(targetRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return (): void => clearTimeout(timer);
  }, [isOnTop]);

  return useCallback((view) => {
    targetRef.current = view;
  }, []);
}

/** Returns the enclosing layer's target setter. An overlay passes it as the `ref` of its title. */
export function useSetFocusTarget(): SetFocusTarget {
  return use(LayerFocusContext);
}
