import type { FetchQueryOptions } from '@tanstack/react-query';

import { api, type ResponseBody } from '@/api';

// Well within the lifetime of a preview token.
const STALE_TIME_MS = 30 * 60_000;

/** The composer and the outbox share this query, so that a link is fetched once. */
export function createLinkPreviewQuery(
  url: string,
): FetchQueryOptions<ResponseBody<'post', '/link-preview'>> {
  return {
    queryKey: ['linkPreview', url],
    queryFn: () => api.post('/link-preview', { body: { url } }),
    staleTime: STALE_TIME_MS,
    networkMode: 'always',
    retry: false,
  };
}
