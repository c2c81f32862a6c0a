import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Chip } from '@/components/ui';
import { CATEGORIES, CATEGORY_ICONS, type Category } from '@/features/listings';
import { useFormatters } from '@/i18n';

import { toggleCategory, type DirectoryFilters } from '../filters';

interface CategoryChipsProps {
  filters: DirectoryFilters;
  onChange: (filters: DirectoryFilters) => void;
  counts?: Schemas['CategoryFacet'][];
}

export function CategoryChips({ filters, onChange, counts }: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation('directory');
  const { formatNumber } = useFormatters();

  function formatLabel(category: Category): string {
    const name = t(`categories.${category}`);
    const count = counts?.find(({ value }) => value === category)?.count ?? 0;
    return counts ? `${name} (${formatNumber(count)})` : name;
  }

  return CATEGORIES.map((category) => {
    const isSelected = filters.categories.includes(category);
    return (
      <Chip
        key={category}
        role="checkbox"
        icon={isSelected ? 'checkmark' : CATEGORY_ICONS[category]}
        label={formatLabel(category)}
        selected={isSelected}
        onPress={() => onChange(toggleCategory(filters, category))}
      />
    );
  });
}
