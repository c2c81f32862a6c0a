import { createContext, useCallback, type RefObject } from 'react';
import { useWindowDimensions, type ViewInstance } from 'react-native';

import { useReducedMotion } from '@/theme';

type ScrollIntoView = (view: ViewInstance | null | undefined) => void;

interface Scrollable {
  scrollTo: (options: { y: number; animated: boolean }) => void;
}

/** Scrolls the enclosing `ScrollScreen` or `Sheet` to a view. Null outside of one. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/**
 * Returns a function that scrolls a descendant of `contentRef` to `topMargin` below the top. A view
 * taller than half the window scrolls further, because a field's error is at its bottom.
 */
export function useScrollIntoView(
  scrollViewRef: RefObject<Scrollable | null>,
  contentRef: RefObject<ViewInstance | null>,
  topMargin: number,
): ScrollIntoView {
  const animated = !useReducedMotion();
  const maxVisibleHeight = useWindowDimensions().height / 2;
  return useCallback(
    (view) => {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.max(top - topMargin, top + height - maxVisibleHeight, 0);
        scrollViewRef.current?.scrollTo({ y, animated });
      });
    },
    [scrollViewRef, contentRef, topMargin, maxVisibleHeight, animated],
  );
}
