import type { QueryKey } from '@tanstack/react-query';

import { queryClient, updateCursorItems } from '@/api';

import { moderationKeys } from './moderationKeys';

export type QueueItemId = string | number;

export function refreshQueueCounts(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: moderationKeys.counts });
}

/** Removes decided items in place. A refetch could move another item under the next tap. */
export function removeQueueItems(listKey: QueryKey, itemIds: readonly QueueItemId[]): void {
  updateCursorItems<{ id: QueueItemId }>(listKey, (items) =>
    items.filter(({ id }) => !itemIds.includes(id)),
  );
  void refreshQueueCounts();
}
