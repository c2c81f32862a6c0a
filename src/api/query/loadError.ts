import type { QueryObserverBaseResult } from '@tanstack/react-query';

import { ApiError } from '../errors';

/** Why a query has no data to show: it failed, or it is paused offline. Null otherwise. */
export function getLoadError(
  query: Pick<QueryObserverBaseResult, 'data' | 'error' | 'fetchStatus'>,
): Error | null {
  if (query.data !== undefined) return null;
  return query.fetchStatus === 'paused' ? new ApiError('network') : query.error;
}
