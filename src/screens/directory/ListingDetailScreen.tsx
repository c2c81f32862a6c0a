import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLoadError, isNotFoundError, queryClient, useCurrentUser } from '@/api';
import { ErrorState, ScrollScreen, StackHeader } from '@/components/ui';
import { FavoriteButton } from '@/features/favorites';
import { ListingStatusNotice } from '@/features/listing-editor';
import {
  isWholeListing,
  ListingDetailContent,
  ListingDetailFrame,
  ListingDetailSkeleton,
  ListingGoneState,
  MissingDetails,
  StaleDataBanner,
  useListing,
} from '@/features/listings';
import { ReviewsSection } from '@/features/reviews';
import type { ScreenProps } from '@/lib/routes';

import { OwnerFooter, OwnerMenu } from './listing-detail/OwnerActions';
import { useAvailableListing } from './listing-detail/useAvailableListing';
import { VisitorFooter, VisitorMenu } from './listing-detail/VisitorActions';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const { listingId } = route.params;
  const { t } = useTranslation('listings');
  const { id: userId } = useCurrentUser();
  const query = useListing(listingId);
  const listing = useAvailableListing(listingId, query.data);
  const loadError = getLoadError(query);
  const isGone = isNotFoundError(query.error);

  if (isGone || (loadError && !listing)) {
    return (
      <ScrollScreen header={<StackHeader title={t('detail.title')} />}>
        {isGone ? <ListingGoneState /> : <ErrorState error={loadError} onRetry={query.refetch} />}
      </ScrollScreen>
    );
  }
  if (!listing) {
    return (
      <ListingDetailFrame title={t('detail.title')} shaded={false}>
        <ListingDetailSkeleton />
      </ListingDetailFrame>
    );
  }

  const wholeListing = isWholeListing(listing) ? listing : null;
  const [Menu, Footer] =
    wholeListing?.ownerId === userId ? [OwnerMenu, OwnerFooter] : [VisitorMenu, VisitorFooter];
  const isActive = !wholeListing || wholeListing.status === 'active';

  return (
    <ListingDetailFrame
      title={listing.name}
      actions={
        <>
          {isActive && <FavoriteButton listing={listing} />}
          {wholeListing && <Menu listing={wholeListing} />}
        </>
      }
      footer={wholeListing && <Footer listing={wholeListing} />}
      onRefresh={() =>
        queryClient.refetchQueries({
          type: 'active',
          predicate: ({ queryKey }) => queryKey.includes(listingId),
        })
      }
    >
      <ListingDetailContent
        listing={listing}
        notice={
          <>
            <StaleDataBanner query={query} />
            {wholeListing ? (
              <ListingStatusNotice listing={wholeListing} />
            ) : (
              <MissingDetails isLoading={!loadError} />
            )}
          </>
        }
      >
        {wholeListing && isActive && <ReviewsSection listing={wholeListing} />}
      </ListingDetailContent>
    </ListingDetailFrame>
  );
}
