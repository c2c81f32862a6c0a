import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api } from '@/api';
import { useLanguage } from '@/i18n';
import { normalizeText } from '@/lib/text';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import type { GeocodeMode, Locality } from '../types';

const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MS = 250;

export interface GeocodeSuggestions {
  suggestions: Locality[];
  /** False while the text is too short to search. */
  hasQuery: boolean;
  isSearching: boolean;
  error: Error | null;
  retry: () => void;
}

export function useGeocodeSuggestions(text: string, mode: GeocodeMode): GeocodeSuggestions {
  const language = useLanguage();
  const queryText = [...normalizeText(text)].slice(0, MAX_QUERY_LENGTH).join('');
  const debouncedText = useDebouncedValue(queryText, DEBOUNCE_MS);
  const hasQuery = queryText.length >= MIN_QUERY_LENGTH;

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['geocode', language, mode, debouncedText],
    queryFn: ({ signal }) => api.get('/geocode', { query: { q: debouncedText, mode }, signal }),
    enabled: debouncedText.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Offline, the request fails with a message instead of pausing behind outdated suggestions.
    networkMode: 'always',
  });

  return {
    suggestions: hasQuery ? (data?.items ?? []) : [],
    hasQuery,
    isSearching: hasQuery && (isFetching || queryText !== debouncedText),
    error: hasQuery ? error : null,
    retry: () => void refetch(),
  };
}
