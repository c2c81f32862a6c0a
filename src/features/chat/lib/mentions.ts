import { foldText } from '@/lib/text';

import type { Mention, UserSummary } from '../types';

// An "@" that starts a word, then at most the 40 characters of a name.
const MENTION_QUERY_PATTERN = /(?:^|[\s(])@((?:[^\s@][^\n@]{0,39})?)$/;

export interface MentionQuery {
  /** The index of the "@". */
  start: number;
  end: number;
  searchText: string;
}

/** Returns the mention that is being typed before `cursorIndex`. */
export function findMentionQuery(text: string, cursorIndex: number): MentionQuery | null {
  const end = Math.min(cursorIndex, text.length);
  const searchText = MENTION_QUERY_PATTERN.exec(text.slice(0, end))?.[1];
  if (searchText === undefined) return null;
  return { start: end - searchText.length - 1, end, searchText };
}

/** Matches the start of any word of a name. A completed mention matches nobody. */
export function filterMentionCandidates(users: UserSummary[], searchText: string): UserSummary[] {
  const prefix = ` ${foldText(searchText)}`;
  return users.filter(
    ({ displayName }) =>
      ` ${foldText(displayName)}`.includes(prefix) && !searchText.startsWith(`${displayName} `),
  );
}

export function insertMention(text: string, query: MentionQuery, user: UserSummary): string {
  const textAfter = text.slice(query.end).replace(/^ /, '');
  return `${text.slice(0, query.start)}@${user.displayName} ${textAfter}`;
}

/** Finds each "@Name" of `users` in `text`. The longest name wins where several match. */
export function locateMentions(text: string, users: UserSummary[]): Mention[] {
  const usersByNameLength = [...users].sort(
    (first, second) => second.displayName.length - first.displayName.length,
  );
  const mentions: Mention[] = [];
  for (const { index: start } of text.matchAll(/@/g)) {
    const user = usersByNameLength.find(({ displayName }) =>
      text.startsWith(displayName, start + 1),
    );
    if (user && start >= (mentions.at(-1)?.end ?? 0)) {
      mentions.push({ start, end: start + 1 + user.displayName.length, user });
    }
  }
  return mentions;
}
