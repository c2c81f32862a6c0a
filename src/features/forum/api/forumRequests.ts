import type { InfiniteData } from '@tanstack/react-query';

import {
  api,
  isNotFoundError,
  queryClient,
  updateCursorItems,
  type CursorPage,
  type Schemas,
} from '@/api';

import { forumKeys } from './forumKeys';
import { postOnce } from './postOnce';

type Comment = Schemas['Comment'];

function refreshThread(threadId: string): void {
  void queryClient.invalidateQueries({ queryKey: forumKeys.thread(threadId) });
  void queryClient.invalidateQueries({ queryKey: forumKeys.threads });
}

export async function createThread(content: {
  title: string;
  body: string;
}): Promise<Schemas['Thread']> {
  const thread = await postOnce('thread', content, (body) => api.post('/threads', { body }));
  queryClient.setQueryData(forumKeys.thread(thread.id), thread);
  void queryClient.invalidateQueries({ queryKey: forumKeys.threads });
  return thread;
}

export async function deleteThread(id: string): Promise<void> {
  await api.delete('/threads/{id}', { path: { id } });
  updateCursorItems<Schemas['ThreadCard']>(forumKeys.threads, (threads) =>
    threads.filter((thread) => thread.id !== id),
  );
  queryClient.removeQueries({ queryKey: forumKeys.thread(id) });
  queryClient.removeQueries({ queryKey: forumKeys.comments(id) });
}

export async function createComment(threadId: string, text: string): Promise<void> {
  const comment = await postOnce(threadId, { text }, (body) =>
    api.post('/threads/{id}/comments', { path: { id: threadId }, body }),
  ).catch((error: unknown) => {
    if (isNotFoundError(error)) refreshThread(threadId);
    throw error;
  });
  // The comment belongs on the last page, which is cached only after scrolling to it.
  queryClient.setQueryData<InfiniteData<CursorPage<Comment>>>(
    forumKeys.comments(threadId),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) =>
          page.nextCursor
            ? page
            : { ...page, items: [...page.items.filter(({ id }) => id !== comment.id), comment] },
        ),
      },
  );
  // A first page that failed, or that is still in flight, does not include the comment.
  void queryClient.resetQueries({
    queryKey: forumKeys.comments(threadId),
    predicate: ({ state }) => state.data === undefined,
  });
  refreshThread(threadId);
}

export async function deleteComment({ id, threadId }: Comment): Promise<void> {
  await api.delete('/comments/{id}', { path: { id } });
  updateCursorItems<Comment>(forumKeys.comments(threadId), (comments) =>
    comments.filter((comment) => comment.id !== id),
  );
  refreshThread(threadId);
}
