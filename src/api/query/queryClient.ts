import { QueryClient } from '@tanstack/react-query';

import { registerUserDataReset } from '@/lib/userData';

import { ApiError } from '../errors';

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;
// Garbage collection also removes a query from storage, so it must outlast a normal app run.
const GC_TIME_MS = 24 * 60 * 60_000;

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  // A timeout is not retried: the user has already waited for its whole duration.
  const isTransient =
    error instanceof ApiError && (error.kind === 'network' || error.kind === 'server');
  return isTransient && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: GC_TIME_MS,
      retry: shouldRetryQuery,
      refetchOnReconnect: 'always',
    },
    // Offline, a mutation fails at once and the form keeps its content. Only chat queues.
    mutations: { networkMode: 'always' },
  },
});

registerUserDataReset(() => queryClient.clear());
