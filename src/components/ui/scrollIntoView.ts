import { createContext, useCallback, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

import { useReducedMotion } from '@/theme';

type ScrollIntoView = (view: ViewInstance | null | undefined) => void;

interface Scrollable {
  scrollTo: (options: { y: number; animated: boolean }) => void;
}

/** Scrolls the enclosing `ScrollScreen` or `Sheet` to a view. Null outside of one. */
export const ScrollIntoViewContext = createContext<ScrollIntoView | null>(null);

/** Returns a function that scrolls a descendant of `contentRef` to `topMargin` below the top. */
export function useScrollIntoView(
  scrollViewRef: RefObject<Scrollable | null>,
  contentRef: RefObject<ViewInstance | null>,
  topMargin: number,
): ScrollIntoView {
  const animated = !useReducedMotion();
  return useCallback(
    (view) => {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - topMargin, 0), animated });
      });
    },
    [scrollViewRef, contentRef, topMargin, animated],
  );
}
