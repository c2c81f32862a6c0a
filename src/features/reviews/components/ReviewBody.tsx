import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Stars, Text } from '@/components/ui';
import { HiddenBadge } from '@/features/users';
import { createThemedStyles, radii, spacing } from '@/theme';

/** A review's stars, its text and the owner's reply. */
export function ReviewBody({ review }: { review: Schemas['Review'] }): ReactElement {
  const { t } = useTranslation('reviews');
  const styles = useStyles();

  return (
    <View style={styles.body}>
      <HiddenBadge status={review.status} />
      <View style={styles.stars}>
        <Stars rating={review.stars} />
        {review.editedAt ? (
          <Text variant="caption" color="foregroundSecondary">
            {t('edited')}
          </Text>
        ) : null}
      </View>
      {review.text === null ? (
        <Text color="foregroundSecondary">{t('placeholder')}</Text>
      ) : (
        <Text>{review.text}</Text>
      )}
      {review.reply && (
        <View style={styles.reply}>
          <Text variant="captionStrong" color="accent">
            {t('reply.title')}
          </Text>
          <Text>{review.reply.text}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { gap: spacing.sm },
  stars: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reply: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
}));
