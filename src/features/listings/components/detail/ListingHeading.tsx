import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, PressableScale, Stars, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import type { ListingSummary } from '../../types';

export function ListingHeading({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation('listings');
  const isLargeText = useIsLargeText();
  const category = t(`categories.${listing.category}`);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {listing.name}
      </Text>
      <View style={styles.rating}>
        {listing.ratingCount > 0 ? (
          <RatingLink listing={listing} />
        ) : (
          <Text color="foregroundSecondary">{t('unrated')}</Text>
        )}
        {!isLargeText && <Text color="foregroundSecondary">{`· ${category}`}</Text>}
      </View>
      {isLargeText && <Text color="foregroundSecondary">{category}</Text>}
      <View style={styles.badges}>
        {listing.verified && <Badge icon="checkmark-circle" label={t('verifiedOwner')} />}
        <Badge tone="highlight" icon="flower" label={t(`affiliations.${listing.affiliation}`)} />
      </View>
    </View>
  );
}

function RatingLink({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation('listings');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const average = formatNumber(listing.ratingAvg, 1);

  return (
    <PressableScale
      role="link"
      aria-label={t('spokenRating', { average, count: listing.ratingCount })}
      hitSlop={spacing.md}
      onPress={() => navigation.navigate('ListingReviews', { listingId: listing.id })}
      style={styles.rating}
    >
      <Stars rating={listing.ratingAvg} />
      <Text color="accent">
        <Text variant="bodyStrong">{average}</Text>
        {` (${formatNumber(listing.ratingCount)})`}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 2 },
});
