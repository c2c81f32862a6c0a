import type { FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { showToast } from '@/components/ui';
import { useReducedMotion } from '@/theme';

import type { TimelineItem } from '../lib/timeline';
import { getChatClient } from '../store/chatClientStore';
import type { MessageSummary } from '../types';

const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 10;
const HIGHLIGHT_DURATION_MS = 2_000;

interface QuoteNavigation {
  showOriginal: (original: MessageSummary) => void;
  highlightedId: string | undefined;
}

async function loadThroughSequence(conversationId: string, sequence: number): Promise<void> {
  const client = getChatClient();
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount += 1) {
    const olderCursor = client?.store.getState().histories[conversationId]?.olderCursor ?? 0;
    if (olderCursor < sequence) return;
    await client?.history.loadOlderPage(conversationId, PAGE_SIZE);
  }
}

/** Loads the history back to a quoted message, scrolls to it and highlights it for a moment. */
export function useQuoteNavigation(
  conversationId: string,
  items: TimelineItem[],
  listRef: RefObject<FlashListRef<TimelineItem> | null>,
): QuoteNavigation {
  const { t } = useTranslation('chat');
  const animated = !useReducedMotion();
  const { mutate, data, reset } = useMutation({
    mutationFn: async (original: MessageSummary) => {
      await loadThroughSequence(conversationId, original.sequence);
      return original.id;
    },
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });

  const scrollToMessage = useEffectEvent((messageId: string) => {
    const index = items.findIndex(({ message }) => message.id === messageId);
    if (index === -1) showToast({ message: t('history.originalTooOld') });
    else void listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.5 });
  });

  // An effect, so that the list has rendered the loaded pages before it scrolls.
  useEffect(() => {
    if (!data) return undefined;
    scrollToMessage(data);
    const timer = setTimeout(reset, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [data, reset]);

  return { showOriginal: mutate, highlightedId: data };
}
