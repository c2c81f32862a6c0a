import { keepPreviousData } from '@tanstack/react-query';

import {
  api,
  useCurrentUser,
  useCursorQuery,
  type CursorPage,
  type CursorQuery,
  type Schemas,
} from '@/api';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { userKeys } from '../userKeys';
import { matchesName } from '../userText';

const SEARCH_DEBOUNCE_MS = 250;

export interface UserSearch<User> extends CursorQuery<CursorPage<User>> {
  searchText: string;
  /** False until the server has answered for `searchText`. */
  isAnswered: boolean;
}

/**
 * Finds members by name. Empty `text` lists the members whom the user follows. Until the server
 * answers, the previous results are filtered on the device.
 */
export function useUserSearch(text: string): UserSearch<Schemas['UserCard']> {
  const { id } = useCurrentUser();
  const searchText = normalizeText(text);
  const q = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const results = useCursorQuery<CursorPage<Schemas['UserCard']>>({
    queryKey: [...userKeys.lists, 'search', q],
    fetchPage: ({ cursor, signal }) =>
      q
        ? api.get('/users', { query: { q, cursor }, signal })
        : api.get('/users/{id}/following', { path: { id }, query: { cursor }, signal }),
    placeholderData: keepPreviousData,
  });

  const isAnswered = q === searchText && !results.query.isPlaceholderData;
  const items = isAnswered
    ? results.items
    : results.items.filter(({ displayName }) => matchesName(displayName, searchText));
  return { ...results, items, searchText, isAnswered };
}
