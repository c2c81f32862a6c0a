import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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
/** Below this window width, a full-size cover leaves too little room for the text. */
const MIN_REGULAR_WIDTH = 360;

interface ListingRowProps {
  listing: ListingSummary;
  /** Formatted, as "0.4 mi". */
  distance?: string;
  /** An icon button at the end of the name's line. It is outside the row's own button. */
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
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const { subtitle, rating, opening, accessibleLabel } = useListingTexts(listing, distance);

  function openListing(): void {
    navigation.navigate('ListingDetail', { listingId: listing.id });
  }

  return (
    <View>
      <PressableScale
        aria-label={accessibleLabel}
        onPress={onPress ?? openListing}
        style={styles.row}
      >
        {!isLargeText && (
          <ListingCover
            listing={listing}
            discSize={40}
            style={[styles.cover, isNarrow && styles.narrowCover]}
          />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" style={Boolean(trailing) && styles.shortenedName}>
            {listing.name}
          </Text>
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
        <Card key={index} padded={false}>
          <View style={styles.row}>
            <Skeleton style={styles.cover} />
            <View style={styles.skeletonLines}>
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
      <Icon scalesWithText name={icon} size={14} color={color} />
      <Text variant="captionStrong">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  cover: { width: 84, minHeight: 84, alignSelf: 'stretch', borderRadius: radii.control },
  narrowCover: { width: 64 },
  shortenedName: { marginRight: spacing.xxl },
  texts: { flex: 1, gap: 2 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  skeletonLines: { flex: 1, justifyContent: 'center', gap: spacing.md },
  skeletons: { gap: spacing.md },
  trailing: { position: 'absolute', top: 0, right: 2 },
});
