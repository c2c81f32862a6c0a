import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError, useCurrentUser } from '@/api';
import {
  Button,
  CardSkeletons,
  PagedList,
  Screen,
  ScrollScreen,
  StackHeader,
} from '@/components/ui';
import { ListingGoneState, StaleDataBanner, useListing } from '@/features/listings';
import {
  RatingSummary,
  ReviewCard,
  ReviewsEmptyState,
  useOwnReview,
  useReviews,
} from '@/features/reviews';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

export function ListingReviewsScreen({
  navigation,
  route,
}: ScreenProps<'ListingReviews'>): ReactElement {
  const { t } = useTranslation('reviews');
  const { listingId } = route.params;
  const listing = useListing(listingId).data;
  const isListingOwner = useCurrentUser().id === listing?.ownerId;
  const ownReview = useOwnReview(listingId);
  const { query } = useReviews(listingId);
  const header = <StackHeader title={t('title')} subtitle={listing?.name} />;

  if (isNotFoundError(query.error)) {
    return (
      <ScrollScreen header={header}>
        <ListingGoneState />
      </ScrollScreen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        !isListingOwner && (
          <Button
            icon="star-outline"
            label={t(ownReview ? 'edit' : 'write')}
            onPress={() => navigation.navigate('ReviewForm', { listingId })}
          />
        )
      }
    >
      <PagedList
        query={query}
        gap={spacing.md}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} isListingOwner={isListingOwner} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {query.data && <StaleDataBanner query={query} />}
            <RatingSummary listingId={listingId} />
          </View>
        }
        skeleton={<CardSkeletons />}
        empty={<ReviewsEmptyState listing={listing} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
