import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

import { useListingTexts } from '../hooks/useListingTexts';
import type { ListingSummary } from '../types';
import { ListingCover } from './ListingCover';
import { OpeningText } from './OpeningText';

const SKELETON_COUNT = 3;
/** Clears the taller distance and rating. */
const LARGE_TEXT_DISC_SIZE = 44;

interface ListingCardProps {
  listing: ListingSummary;
  /** Formatted, as "0.4 mi". */
  distance?: string;
  /** A control over the cover. It is outside the card's button, so screen readers reach both. */
  action?: ReactNode;
}

export function ListingCard({ listing, distance, action }: ListingCardProps): ReactElement {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { subtitle, rating, opening, accessibleLabel } = useListingTexts(listing, distance);

  return (
    <View>
      <Card
        padded={false}
        aria-label={accessibleLabel}
        onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      >
        <View>
          <ListingCover
            listing={listing}
            discSize={isLargeText ? LARGE_TEXT_DISC_SIZE : undefined}
            style={styles.cover}
          />
          <View style={styles.figures}>
            <View>{distance ? <Badge tone="scrim" icon="navigate" label={distance} /> : null}</View>
            {rating ? <Badge tone="scrim" icon="star" iconColor="gold" label={rating} /> : null}
          </View>
        </View>
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <Text variant="heading" style={styles.name}>
              {listing.name}
            </Text>
            {listing.verified && <Badge icon="checkmark-circle" label={t('verified')} />}
          </View>
          <Text variant="caption" color="foregroundSecondary">
            {subtitle}
          </Text>
          {opening && <OpeningText opening={opening} />}
        </View>
      </Card>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

export function ListingCardSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} padded={false}>
          <Skeleton radius={0} style={styles.cover} />
          <View style={[styles.body, styles.skeletonLines]}>
            <Skeleton width="55%" height={18} />
            <Skeleton width="70%" height={12} />
            <Skeleton width="35%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  figures: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
  action: { position: 'absolute', top: spacing.md, right: spacing.md },
  skeletons: { gap: spacing.lg },
  skeletonLines: { gap: spacing.md },
});
