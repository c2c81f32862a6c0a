import { useMemo } from 'react';

import { useDistanceOrigin } from '@/features/near-me';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import type { SearchCriteria } from '../api/listingRequests';
import { useDirectoryStore } from '../store/directoryStore';

// Not `useDeferredValue`: FlashList changes its layouts during render, so an interrupted one throws.
const CACHE_DEBOUNCE_MS = 80;
const SERVER_DEBOUNCE_MS = 300;

/** `typed` follows each keystroke closely. `settled` follows a pause, for requests. */
export function useSearchCriteria(): Record<'typed' | 'settled', SearchCriteria> {
  const filters = useDirectoryStore((state) => state.filters);
  const searchText = useDirectoryStore((state) => normalizeText(state.searchText));
  const text = useDebouncedValue(searchText, CACHE_DEBOUNCE_MS);
  const settledText = useDebouncedValue(searchText, SERVER_DEBOUNCE_MS);
  const { position, homeLocalityId } = useDistanceOrigin();

  const typed = useMemo(
    () => ({ text, filters, position, homeLocalityId }),
    [text, filters, position, homeLocalityId],
  );
  return { typed, settled: text === '' ? typed : { ...typed, text: settledText } };
}
