import { api, useCursorQuery, type CursorQuery, type ResponseBody } from '@/api';

export function useBlockedUsers(): CursorQuery<ResponseBody<'get', '/blocks'>> {
  return useCursorQuery({
    queryKey: ['blocks'],
    fetchPage: ({ cursor, signal }) => api.get('/blocks', { query: { cursor }, signal }),
  });
}
