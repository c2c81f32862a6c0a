import { useMutation, type QueryKey } from '@tanstack/react-query';

import { getErrorMessage, hasErrorCode, isNotFoundError } from '@/api';
import { showToast, type Action } from '@/components/ui';

import { removeQueueItems, type QueueItemId } from '../api/queueCache';

interface DecisionOptions<Input> {
  listKey: QueryKey;
  itemId: QueueItemId;
  sendRequest: (input: Input) => Promise<unknown>;
  successMessage: string;
  undoAction?: Action;
  /** Called when the item leaves its list, by this decision or by someone else's. */
  onRemoved?: () => void;
  /** Called for a failure that leaves the item in its list. */
  onFailure?: (error: Error) => void;
}

export interface Decision<Input = void> {
  submit: (input: Input) => void;
  isPending: boolean;
}

/** Sends a decision on one list item, shows its outcome, and removes the item once it is settled. */
export function useDecision<Input = void>(options: DecisionOptions<Input>): Decision<Input> {
  function removeItem(): void {
    removeQueueItems(options.listKey, [options.itemId]);
    options.onRemoved?.();
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => options.sendRequest(input),
    onSuccess: () => {
      showToast({ tone: 'success', message: options.successMessage, action: options.undoAction });
      removeItem();
    },
    onError: (error) => {
      const isSettled = hasErrorCode(error, 'already_decided') || isNotFoundError(error);
      showToast({ tone: isSettled ? 'info' : 'error', message: getErrorMessage(error) });
      if (isSettled) removeItem();
      else options.onFailure?.(error);
    },
  });

  return { submit: mutate, isPending };
}
