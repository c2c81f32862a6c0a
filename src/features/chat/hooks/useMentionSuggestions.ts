import { useState } from 'react';

import { useCurrentUser } from '@/api';

import { filterMentionCandidates, findMentionQuery, insertMention } from '../lib/mentions';
import { updateComposerDraft, type ComposerDraft } from '../store/composerDrafts';
import type { UserSummary } from '../types';
import { useParticipants } from './useConversation';

interface MentionSuggestions {
  users: UserSummary[];
  selectUser: (user: UserSummary) => void;
  setCursorIndex: (cursorIndex: number) => void;
}

export function useMentionSuggestions(
  conversationId: string,
  { text, mentionedUsers }: ComposerDraft,
): MentionSuggestions {
  const userId = useCurrentUser().id;
  const [cursorIndex, setCursorIndex] = useState(Infinity);
  const query = findMentionQuery(text, cursorIndex);
  const { data } = useParticipants(conversationId, { enabled: query !== null });
  const otherUsers = data?.items.map(({ user }) => user).filter(({ id }) => id !== userId) ?? [];

  function selectUser(user: UserSummary): void {
    if (!query) return;
    updateComposerDraft(conversationId, {
      text: insertMention(text, query, user),
      mentionedUsers: [user, ...mentionedUsers.filter(({ id }) => id !== user.id)],
    });
    setCursorIndex(Infinity);
  }

  return {
    users: query ? filterMentionCandidates(otherUsers, query.searchText) : [],
    selectUser,
    setCursorIndex,
  };
}
