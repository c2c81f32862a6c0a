import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, getLoadError, useCurrentUser } from '@/api';
import { Banner, Button, Card, CardSkeletons, SectionHeader } from '@/components/ui';
import type { Listing } from '@/features/listings';
import { spacing } from '@/theme';

import { useReviews } from '../hooks/reviewQueries';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { ReviewsEmptyState } from './ReviewsEmptyState';

const PREVIEW_REVIEW_COUNT = 3;

/** The summary and the newest reviews, for a listing's detail screen. */
export function ReviewsSection({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const navigation = useNavigation();
  const isListingOwner = useCurrentUser().id === listing.ownerId;
  const { items: reviews, query } = useReviews(listing.id);
  const loadError = getLoadError(query);
  const hasMoreReviews = reviews.length > PREVIEW_REVIEW_COUNT;
  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: (): void => navigation.navigate('ListingReviews', { listingId: listing.id }),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={t('title')} action={hasMoreReviews ? seeAllAction : undefined} />
      <RatingSummary listingId={listing.id} />
      {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} isListingOwner={isListingOwner} />
      ))}
      {hasMoreReviews && <Button {...seeAllAction} variant="secondary" label={t('readAll')} />}
      {query.data && reviews.length === 0 && (
        <Card>
          <ReviewsEmptyState listing={listing} />
        </Card>
      )}
      {query.isPending && !loadError && <CardSkeletons count={1} />}
      {loadError && (
        <Banner
          tone="warning"
          message={getErrorMessage(loadError)}
          action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
