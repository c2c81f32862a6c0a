import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, StarInput, Text } from '@/components/ui';
import { spacing } from '@/theme';

const STAR_MEANINGS = ['none', 'bad', 'poor', 'fair', 'good', 'excellent'] as const;

export function StarCard({
  value,
  onChange,
}: {
  value: number;
  onChange: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation('reviews');
  const meaning = STAR_MEANINGS[value] ?? 'none';

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" align="center">
        {t('form.starsQuestion')}
      </Text>
      <StarInput value={value} onChange={onChange} />
      <Text variant="bodyStrong" color="foregroundSecondary" align="center">
        {t(`form.meanings.${meaning}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
});
