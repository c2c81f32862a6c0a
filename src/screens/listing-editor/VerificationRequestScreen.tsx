import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api';
import { QueryFallback, ScrollScreen, StackHeader } from '@/components/ui';
import { FormSkeleton, ListingGoneState, useListing } from '@/features/listings';
import {
  useLatestVerificationRequest,
  VerificationForm,
  VerificationStatus,
} from '@/features/verification';
import type { ScreenProps } from '@/lib/routes';

export function VerificationRequestScreen({
  route,
}: ScreenProps<'VerificationRequest'>): ReactElement {
  const { t } = useTranslation('verification');
  const { listingId } = route.params;
  const { data: listing } = useListing(listingId);
  const requestQuery = useLatestVerificationRequest(listingId);
  const request = requestQuery.data;
  const header = <StackHeader title={t('title')} subtitle={listing?.name} />;

  if (isNotFoundError(requestQuery.error)) {
    return (
      <ScrollScreen header={header}>
        <ListingGoneState />
      </ScrollScreen>
    );
  }
  if (request === null || request?.status === 'rejected') {
    return (
      <VerificationForm
        listingId={listingId}
        header={header}
        rejectionReason={request?.rejectionReason}
      />
    );
  }
  return (
    <ScrollScreen header={header} onRefresh={requestQuery.refetch}>
      {request ? (
        <VerificationStatus request={request} />
      ) : (
        <QueryFallback query={requestQuery} skeleton={<FormSkeleton />} />
      )}
    </ScrollScreen>
  );
}
