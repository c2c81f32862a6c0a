import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLoadError } from '@/api';
import { Banner, QueryFallback, ScrollScreen, StackHeader } from '@/components/ui';
import {
  ListingDetailContent,
  ListingDetailFrame,
  ListingDetailSkeleton,
} from '@/features/listings';
import { ListingDecisionBar, useListingPreview } from '@/features/moderation';
import type { ScreenProps } from '@/lib/routes';

export function ModerationListingScreen({
  route,
  navigation,
}: ScreenProps<'ModerationListing'>): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useListingPreview(route.params.listingId);
  const listing = query.data;

  // The moderator may have gone back already while the decision was being sent.
  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (getLoadError(query)) {
    return (
      <ScrollScreen header={<StackHeader title={t('preview.title')} />}>
        <QueryFallback query={query} skeleton={<ListingDetailSkeleton />} />
      </ScrollScreen>
    );
  }
  if (!listing) {
    return (
      <ListingDetailFrame title={t('preview.title')}>
        <ListingDetailSkeleton />
      </ListingDetailFrame>
    );
  }

  const isPending = listing.status === 'pending';
  return (
    <ListingDetailFrame
      title={listing.name}
      onRefresh={query.refetch}
      footer={
        isPending && (
          <ListingDecisionBar
            listing={listing}
            onDecided={leaveScreen}
            onOutdated={query.refetch}
          />
        )
      }
    >
      <ListingDetailContent
        listing={listing}
        notice={
          isPending && (
            <Banner tone="warning" icon="hourglass-outline" message={t('preview.notice')} />
          )
        }
      />
    </ListingDetailFrame>
  );
}
