import { confirmAndRun, showToast } from '@/components/ui';
import type { Listing } from '@/features/listings';
import { i18n } from '@/i18n';

import { deleteListing } from './api/listingMutations';

export async function confirmListingDeletion(
  { id, name }: Listing,
  onDeleted?: () => void,
): Promise<void> {
  const isDeleted = await confirmAndRun(
    {
      title: i18n.t('listingEditor:deletion.title'),
      message: i18n.t('listingEditor:deletion.message', { name }),
      confirmLabel: i18n.t('listingEditor:deletion.confirm'),
      destructive: true,
    },
    () => deleteListing(id),
  );
  if (!isDeleted) return;
  showToast({ tone: 'success', message: i18n.t('listingEditor:deletion.done') });
  onDeleted?.();
}
