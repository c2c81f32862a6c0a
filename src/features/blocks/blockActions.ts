import { api, queryClient } from '@/api';
import { confirmAndRun, showToast } from '@/components/ui';
import { i18n } from '@/i18n';

// Each action shows its own outcome and resolves to whether it succeeded.

export function confirmBlock(userId: string, name: string | undefined): Promise<boolean> {
  const confirmation = {
    title: name
      ? i18n.t('community:blocks.confirmTitle', { name })
      : i18n.t('community:blocks.confirmTitleUnnamed'),
    message: i18n.t('community:blocks.confirmMessage'),
    confirmLabel: i18n.t('community:blocks.block'),
    destructive: true,
  };
  return confirmAndRun(confirmation, async () => {
    await api.put('/blocks/{userId}', { path: { userId } });
    // A block changes every read. Inactive results are dropped, or they would show offline.
    void queryClient.resetQueries({
      type: 'inactive',
      predicate: ({ meta }) => meta?.persist !== 'pinned',
    });
    void queryClient.invalidateQueries();
    showToast({ tone: 'success', message: i18n.t('community:blocks.blocked') });
  });
}

export function confirmUnblock(userId: string, name: string): Promise<boolean> {
  const confirmation = {
    title: i18n.t('community:blocks.unblockTitle', { name }),
    message: i18n.t('community:blocks.unblockMessage'),
    confirmLabel: i18n.t('community:blocks.unblock'),
  };
  return confirmAndRun(confirmation, async () => {
    await api.delete('/blocks/{userId}', { path: { userId } });
    void queryClient.invalidateQueries();
    showToast({ tone: 'success', message: i18n.t('community:blocks.unblocked') });
  });
}
