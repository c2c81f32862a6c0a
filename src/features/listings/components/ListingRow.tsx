import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Icon,
  PressableScale,
  Skeleton,
  SkeletonGroup,
  Text,
  type IconName,
} from '@/components/ui';
import { radii, spacing, useIsLargeText, type ColorName } from '@/theme';

import { useListingTexts } from '../hooks/useListingTexts';
import type { ListingSummary } from '../types';
import { ListingCover } from './ListingCover';
import { OpeningText } from './OpeningText';

const SKELETON_COUNT = 4;

interface ListingRowProps {
  listing: ListingSummary;
  /** Formatted, as "0.4 mi". */
  distance?: string;
  /** A control beside the row's button. */
  trailing?: ReactNode;
  /** Defaults to opening the listing. */
  onPress?: () => void;
}

export function ListingRow({
  listing,
  distance,
  trailing,
  onPress,
}: ListingRowProps): ReactElement {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { subtitle, rating, opening, accessibleLabel } = useListingTexts(listing, distance);

  function openListing(): void {
    navigation.navigate('ListingDetail', { listingId: listing.id });
  }

  return (
    <View style={styles.container}>
      <PressableScale
        aria-label={accessibleLabel}
        onPress={onPress ?? openListing}
        style={styles.row}
      >
        {!isLargeText && <ListingCover listing={listing} discSize={40} style={styles.cover} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{listing.name}</Text>
          <Text variant="caption" color="foregroundSecondary">
            {subtitle}
          </Text>
          <View style={styles.figures}>
            {rating ? <Figure icon="star" color="star" label={rating} /> : null}
            {distance ? <Figure icon="navigate" color="accent" label={distance} /> : null}
            {listing.verified && (
              <Figure icon="checkmark-circle" color="accent" label={t('verified')} />
            )}
          </View>
          {opening && <OpeningText opening={opening} />}
        </View>
      </PressableScale>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export function ListingRowSkeletons(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Card key={index} padded={false} style={styles.container}>
          <View style={styles.row}>
            <Skeleton style={styles.cover} />
            <View style={[styles.texts, styles.skeletons]}>
              <Skeleton width="60%" height={14} />
              <Skeleton width="85%" height={12} />
              <Skeleton width="45%" height={12} />
            </View>
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function Figure({
  icon,
  color,
  label,
}: {
  icon: IconName;
  color: ColorName;
  label: string;
}): ReactElement {
  return (
    <View style={styles.figure}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  cover: { width: 84, minHeight: 84, alignSelf: 'stretch', borderRadius: radii.control },
  texts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  skeletons: { gap: spacing.md },
  trailing: { marginLeft: -spacing.md, padding: spacing.xs },
});
