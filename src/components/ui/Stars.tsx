import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

const STAR_VALUES = [1, 2, 3, 4, 5];

function getStarIcon(starValue: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= starValue) return 'star';
  return roundedRating >= starValue - 0.5 ? 'star-half' : 'star-outline';
}

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  const { t } = useTranslation('ui');
  const { formatNumber } = useFormatters();
  const label = t('ratingOutOfFive', {
    rating: formatNumber(rating, Number.isInteger(rating) ? 0 : 1),
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.stars}>
      {STAR_VALUES.map((starValue) => (
        <Icon key={starValue} name={getStarIcon(starValue, rating)} size={size} color="star" />
      ))}
    </View>
  );
}

interface StarInputProps {
  /** 0 when no rating is chosen. */
  value: number;
  onChange: (value: number) => void;
  error?: string;
}

export function StarInput({ value, onChange, error }: StarInputProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <Field error={error}>
      <View role="radiogroup" aria-label={t('rating')} style={styles.input}>
        {STAR_VALUES.map((starValue) => (
          <PressableScale
            key={starValue}
            haptic
            role="radio"
            aria-label={t('starCount', { count: starValue })}
            aria-checked={starValue === value}
            onPress={() => onChange(starValue)}
            style={styles.option}
          >
            <Icon name={getStarIcon(starValue, value)} size={40} color="star" />
          </PressableScale>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 1 },
  input: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  option: { padding: spacing.xs },
});
