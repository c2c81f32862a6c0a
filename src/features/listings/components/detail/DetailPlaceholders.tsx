import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { radii, spacing } from '@/theme';

import { DETAIL_COVER_HEIGHT } from './ListingDetailContent';

const TILE_COUNT = 4;

function ContactSkeletons(): ReactElement {
  return (
    <View style={styles.stack}>
      <View style={styles.tiles}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} height={66} radius={radii.bubble} style={styles.tile} />
        ))}
      </View>
      <Skeleton height={13} />
      <Skeleton width="60%" height={13} />
    </View>
  );
}

/** Stands where a summary lacks the whole listing's links and description. */
export function MissingDetails({ isLoading }: { isLoading: boolean }): ReactElement {
  const { t } = useTranslation('listings');
  if (!isLoading) return <Text color="foregroundSecondary">{t('detail.incomplete')}</Text>;
  return (
    <SkeletonGroup>
      <ContactSkeletons />
    </SkeletonGroup>
  );
}

export function ListingDetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={DETAIL_COVER_HEIGHT - radii.sheet} radius={0} />
      <View style={[styles.stack, styles.body]}>
        <Skeleton width="65%" height={28} />
        <Skeleton width="50%" height={16} />
        <ContactSkeletons />
        <Skeleton height={180} radius={radii.card} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.lg },
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xl },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
