import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, PressableScale, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { createThemedStyles, radii, sizes, spacing, useIsLargeText } from '@/theme';

import { countFilters, NO_FILTERS } from '../filters';
import { setFilters, useDirectoryStore } from '../store/directoryStore';

/** Names the active filters, and clears them when pressed. */
export function ActiveFilters(): ReactElement | null {
  const { t } = useTranslation('directory');
  const { formatCountry } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const filters = useDirectoryStore((state) => state.filters);
  if (countFilters(filters) === 0) return null;

  const categoryNames = filters.categories.map((category) => t(`categories.${category}`));
  const areaNames = [
    (filters.city ?? filters.region)?.label,
    filters.country && formatCountry(filters.country.value),
  ].filter(Boolean);
  const summary = [categoryNames.join(', '), areaNames.join(', ')].filter(Boolean).join(' · ');

  return (
    <PressableScale
      aria-label={`${t('filters.clear')}, ${summary}`}
      onPress={() => setFilters(NO_FILTERS)}
      style={styles.bar}
    >
      <Text variant="captionStrong" style={styles.summary}>
        {summary}
      </Text>
      {!isLargeText && (
        <Text variant="captionStrong" color="accent">
          {t('filters.reset')}
        </Text>
      )}
      <Icon name="close-circle" size={18} color="accent" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.accentContainer,
  },
  summary: { flex: 1, marginRight: spacing.sm },
}));
