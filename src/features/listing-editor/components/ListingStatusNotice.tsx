import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { Listing } from '@/features/listings';

/** Tells the owner why a listing is not in the directory. */
export function ListingStatusNotice({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation('listingEditor');
  switch (listing.status) {
    case 'active':
      return null;
    case 'pending':
      return <Banner message={t('notices.pending')} />;
    case 'hidden':
      return <Banner tone="warning" icon="eye-off-outline" message={t('notices.hidden')} />;
    case 'rejected':
      return (
        <Banner
          tone="warning"
          icon="chatbox-outline"
          title={t('notices.rejectionReason')}
          message={listing.rejectionReason ?? ''}
        />
      );
  }
}
