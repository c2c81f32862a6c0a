import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { FormSkeleton, ListingGoneState, useListing } from '@/features/listings';
import { ReviewForm, useReviewSummary } from '@/features/reviews';
import type { ScreenProps } from '@/lib/routes';

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>): ReactElement {
  const { t } = useTranslation('reviews');
  const { listingId } = route.params;
  const listing = useListing(listingId).data;
  const summaryQuery = useReviewSummary(listingId);
  const ownReview = summaryQuery.data?.ownReview ?? null;
  const header = (
    <StackHeader
      backIcon="close"
      title={t(ownReview ? 'edit' : 'write')}
      subtitle={listing?.name}
    />
  );

  if (isNotFoundError(summaryQuery.error)) {
    return (
      <ScrollScreen header={header}>
        <ListingGoneState />
      </ScrollScreen>
    );
  }
  // Offline or after a failure the form opens anyway, so that a draft can be written.
  if (summaryQuery.isLoading && summaryQuery.failureCount === 0) {
    return (
      <ScrollScreen header={header}>
        <FormSkeleton />
      </ScrollScreen>
    );
  }
  return (
    <ReviewForm key={ownReview?.id} listingId={listingId} ownReview={ownReview} header={header} />
  );
}
