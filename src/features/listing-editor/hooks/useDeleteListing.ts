import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirmAndRun, showToast } from '@/components/ui';
import type { Listing } from '@/features/listings';

import { deleteListing } from '../api/listingMutations';

interface ListingDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

export function useDeleteListing(listing: Listing, onDeleted?: () => void): ListingDeletion {
  const { t } = useTranslation('listingEditor');
  const { mutateAsync, isPending } = useMutation({ mutationFn: deleteListing });

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await confirmAndRun(
      {
        title: t('deletion.title'),
        message: t('deletion.message', { name: listing.name }),
        confirmLabel: t('deletion.confirm'),
        destructive: true,
      },
      () => mutateAsync(listing.id),
    );
    if (!isDeleted) return;
    showToast({ tone: 'success', message: t('deletion.done') });
    onDeleted?.();
  }

  return { confirmDeletion, isDeleting: isPending };
}
