import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Stars, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { createThemedStyles, radii, spacing } from '@/theme';

import { useReviewSummary } from '../hooks/reviewQueries';

/** The average and the distribution. It renders nothing for a listing without reviews. */
export function RatingSummary({ listingId }: { listingId: number }): ReactElement | null {
  const { t } = useTranslation('reviews');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const summary = useReviewSummary(listingId).data;
  if (!summary?.ratingCount) return null;

  const { ratingAvg, ratingCount, starCounts } = summary;
  const bars = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="display">{formatNumber(ratingAvg, 1)}</Text>
        <Stars rating={ratingAvg} />
        <Text variant="caption" color="foregroundSecondary">
          {t('count', { count: ratingCount })}
        </Text>
      </View>
      <View style={styles.bars}>
        {bars.map(({ stars, count }) => (
          <View
            key={stars}
            accessible
            role="img"
            aria-label={t('distribution', { stars, reviews: t('count', { count }) })}
            style={styles.bar}
          >
            <Text variant="caption" color="foregroundSecondary" style={styles.digit}>
              {stars}
            </Text>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${(count / ratingCount) * 100}%` }]} />
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
  },
  average: { alignItems: 'center', gap: spacing.xs },
  bars: { flex: 1, minWidth: 130 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  digit: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.field },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.star },
}));
