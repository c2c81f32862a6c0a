import type { QueryKey } from '@tanstack/react-query';

export const forumKeys = {
  threads: ['forum', 'threads'],
  thread: (threadId: string): QueryKey => ['forum', 'thread', threadId],
  comments: (threadId: string): QueryKey => ['forum', 'comments', threadId],
};
