import type { ReactElement } from 'react';

import { getLoadError } from './apiAccess';

import { ErrorState } from './ErrorState';

interface QueryFallbackProps {
  query: Parameters<typeof getLoadError>[0] & { refetch: () => unknown };
  skeleton: ReactElement;
}

/** What a query without data shows: its error with Retry, or else the skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const loadError = getLoadError(query);
  return loadError ? <ErrorState error={loadError} onRetry={query.refetch} /> : skeleton;
}
