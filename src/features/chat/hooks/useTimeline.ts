import { useMemo, useState } from 'react';

import { useCurrentUser } from '@/api';

import type { History } from '../client/history';
import { buildTimeline, type TimelineItem } from '../lib/timeline';
import { getChatClient, useChatState, useOutboxEntries } from '../store/chatClientStore';

interface Timeline {
  items: TimelineItem[];
  history: History | undefined;
}

export function useTimeline(conversationId: string): Timeline {
  const userId = useCurrentUser().id;
  const history = useChatState((state) => state.histories[conversationId]);
  const entries = useOutboxEntries(conversationId);
  const [initialUnread] = useState(
    () => getChatClient()?.store.getState().unreadStates[conversationId],
  );

  const items = useMemo(
    () => buildTimeline({ userId, history, entries, initialUnread }),
    [userId, history, entries, initialUnread],
  );
  return { items, history };
}
