import { useTranslation } from 'react-i18next';

import { api, queryClient, useCursorQuery, type CursorQuery, type ResponseBody } from '@/api';
import { confirmAndRun, showToast } from '@/components/ui';

interface BlockTarget {
  id: string;
  displayName?: string;
}

export function useBlockedUsers(): CursorQuery<ResponseBody<'get', '/blocks'>> {
  return useCursorQuery({
    queryKey: ['blocks'],
    fetchPage: ({ cursor, signal }) => api.get('/blocks', { query: { cursor }, signal }),
  });
}

/** Returns a function that asks for confirmation, blocks, and resolves to whether it did. */
export function useBlockUser(): (user: BlockTarget) => Promise<boolean> {
  const { t } = useTranslation('community');

  return ({ id, displayName: name }) =>
    confirmAndRun(
      {
        title: name ? t('blocks.confirmTitle', { name }) : t('blocks.confirmTitleUnnamed'),
        message: t('blocks.confirmMessage'),
        confirmLabel: t('blocks.block'),
        destructive: true,
      },
      async () => {
        await api.put('/blocks/{userId}', { path: { userId: id } });
        // A block changes every read. Inactive results are dropped, or they would show offline.
        void queryClient.resetQueries({
          type: 'inactive',
          predicate: ({ meta }) => meta?.persist !== 'pinned',
        });
        void queryClient.invalidateQueries();
        showToast({ tone: 'success', message: t('blocks.blocked') });
      },
    );
}

export function useUnblockUser(): (user: Required<BlockTarget>) => Promise<boolean> {
  const { t } = useTranslation('community');

  return ({ id, displayName: name }) =>
    confirmAndRun(
      {
        title: t('blocks.unblockTitle', { name }),
        message: t('blocks.unblockMessage'),
        confirmLabel: t('blocks.unblock'),
      },
      async () => {
        await api.delete('/blocks/{userId}', { path: { userId: id } });
        void queryClient.invalidateQueries();
      },
    );
}
