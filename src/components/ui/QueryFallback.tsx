import type { ReactElement } from 'react';

import { getLoadError, isNotFoundError } from '@/api';

import { ErrorState } from './ErrorState';
import { GoneState } from './GoneState';

interface QueryFallbackProps {
  query: Parameters<typeof getLoadError>[0] & { refetch: () => unknown };
  skeleton: ReactElement;
}

/** What a query without data shows: the gone state, its error with Retry, or the skeleton. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const loadError = getLoadError(query);
  if (isNotFoundError(loadError)) return <GoneState />;
  return loadError ? <ErrorState error={loadError} onRetry={query.refetch} /> : skeleton;
}
