import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { requestConfirmation, showToast } from '@/components/ui';
import type { Listing } from '@/features/listings';

import { deleteListing } from '../api/listingMutations';

interface ListingDeletion {
  confirmDeletion: () => Promise<void>;
  isDeleting: boolean;
}

export function useDeleteListing(listing: Listing, onDeleted?: () => void): ListingDeletion {
  const { t } = useTranslation('listingEditor');
  const { mutate, isPending } = useMutation({
    mutationFn: deleteListing,
    onSuccess: () => {
      showToast({ tone: 'success', message: t('deletion.done') });
      onDeleted?.();
    },
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title', { name: listing.name }),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) mutate(listing.id);
  }

  return { confirmDeletion, isDeleting: isPending };
}
