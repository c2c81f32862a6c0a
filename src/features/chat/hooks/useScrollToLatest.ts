import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useReducedMotion } from '@/theme';

import type { TimelineItem } from '../lib/timeline';

/** The distance from the end, as a fraction of the viewport, that counts as being at the end. */
export const END_THRESHOLD = 0.25;

interface ScrollToLatest {
  isAtLatest: boolean;
  scrollToLatest: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps the latest message in view from when the list reaches its end until it is scrolled up. */
export function useScrollToLatest(
  items: TimelineItem[],
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
): ScrollToLatest {
  const animated = !useReducedMotion();
  const [isAtLatest, setIsAtLatest] = useState(true);
  const scrollState = useRef({ offset: 0, isPinned: false });
  const viewportHeight = useRef(0);
  const lastItem = items.at(-1);
  const lastMessageId = lastItem?.message.id;

  function scrollToLatest(): void {
    listRef.current?.scrollToEnd({ animated });
  }

  const revealLastMessage = useEffectEvent(() => {
    const isJustWritten = lastItem?.entry?.frame.type === 'message.send';
    if (isJustWritten || scrollState.current.isPinned) scrollToLatest();
  });
  useEffect(() => revealLastMessage(), [lastMessageId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const remainingHeight = contentSize.height - contentOffset.y - layoutMeasurement.height;
    const isAtEnd = remainingHeight <= layoutMeasurement.height * END_THRESHOLD;
    // A burst of messages also moves the end out of view, which stops FlashList's own autoscroll.
    const previous = scrollState.current;
    const isPinned = isAtEnd || (previous.isPinned && contentOffset.y >= previous.offset);
    scrollState.current = { offset: contentOffset.y, isPinned };
    setIsAtLatest(isPinned);
  }

  // The keyboard or a taller composer must not cover the latest message.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportHeight.current;
    viewportHeight.current = layout.height;
    if (hasShrunk && isAtLatest) listRef.current?.scrollToEnd({ animated: false });
  }

  return { isAtLatest, scrollToLatest, handleScroll, handleLayout };
}
