import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

interface StorageLimits {
  /** The budget for all queries, in characters of JSON. */
  maxLength: number;
  maxPageCount: number;
}

export function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function truncatePages(data: unknown, maxPageCount: number): unknown {
  if (!isInfiniteData(data)) return data;
  return {
    pages: data.pages.slice(0, maxPageCount),
    pageParams: data.pageParams.slice(0, maxPageCount),
  };
}

/** Keeps the data and drops the failure state, since errors do not survive JSON. */
function compactQuery(query: StoredQuery, maxPageCount: number): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data, maxPageCount),
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
      // A restored query is shown at once and always refetched.
      isInvalidated: true,
    },
  };
}

/** Serializes the most recently updated queries that fit within `limits`. */
export function serializeQueries(client: PersistedClient, limits: StorageLimits): string {
  const candidates = client.clientState.queries
    .map((query) => compactQuery(query, limits.maxPageCount))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  let remainingLength = limits.maxLength;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    queries.push(query);
    remainingLength -= length;
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
