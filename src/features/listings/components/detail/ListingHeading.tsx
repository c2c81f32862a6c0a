import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Stars, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { spacing, useIsLargeText } from '@/theme';

import type { ListingSummary } from '../../types';

export function ListingHeading({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation('listings');
  const { formatNumber } = useFormatters();
  const isLargeText = useIsLargeText();
  const category = t(`categories.${listing.category}`);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {listing.name}
      </Text>
      <View style={styles.rating}>
        {listing.ratingCount > 0 ? (
          <>
            <Stars rating={listing.ratingAvg} />
            <Text color="foregroundSecondary">
              <Text variant="bodyStrong">{formatNumber(listing.ratingAvg, 1)}</Text>
              {` (${formatNumber(listing.ratingCount)})`}
            </Text>
          </>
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

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: 2 },
});
