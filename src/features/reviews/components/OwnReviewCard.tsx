import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Card, Divider, IconButton, ListRow, Text } from '@/components/ui';
import { ListingRow } from '@/features/listings';
import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

import { useReviewActions } from '../hooks/useReviewActions';
import { ReviewBody } from './ReviewBody';

export function OwnReviewCard({ review }: { review: Schemas['OwnReview'] }): ReactElement {
  const { t } = useTranslation('reviews');
  const { formatDate } = useFormatters();
  const actions = useReviewActions(review);
  const name = review.listing?.name;

  return (
    <Card padded={false}>
      {review.listing ? (
        <ListingRow listing={review.listing} />
      ) : (
        <ListRow icon="storefront-outline" title={t('own.listingUnavailable')} />
      )}
      <Divider />
      <View style={styles.body}>
        <ReviewBody review={review} />
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="foregroundSecondary" style={styles.date}>
          {formatDate(review.createdAt)}
        </Text>
        {name ? (
          <IconButton {...actions.edit} label={t('own.edit', { name })} variant="plain" />
        ) : null}
        <IconButton
          {...actions.delete}
          label={name ? t('own.delete', { name }) : t('delete.action')}
          variant="plain"
          color="error"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.lg, paddingBottom: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  date: { flex: 1 },
});
