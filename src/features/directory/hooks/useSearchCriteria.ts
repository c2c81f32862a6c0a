import { useDeferredValue, useMemo } from 'react';

import { useDistanceOrigin } from '@/features/near-me';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import type { SearchCriteria } from '../api/listingRequests';
import { useDirectoryStore } from '../store/directoryStore';

const SEARCH_DEBOUNCE_MS = 300;

/** `typed` follows each keystroke, at low priority. `settled` follows a pause, for requests. */
export function useSearchCriteria(): Record<'typed' | 'settled', SearchCriteria> {
  const filters = useDirectoryStore((state) => state.filters);
  const text = useDeferredValue(useDirectoryStore((state) => normalizeText(state.searchText)));
  const debouncedText = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const { position, homeLocalityId } = useDistanceOrigin();

  const typed = useMemo(
    () => ({ text, filters, position, homeLocalityId }),
    [text, filters, position, homeLocalityId],
  );
  return { typed, settled: text === '' ? typed : { ...typed, text: debouncedText } };
}
