import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { CATEGORIES, CATEGORY_ICONS } from '@/features/listings';

import { toggleCategory, type DirectoryFilters } from '../filters';

interface CategoryChipsProps {
  filters: DirectoryFilters;
  onChange: (filters: DirectoryFilters) => void;
}

export function CategoryChips({ filters, onChange }: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation('directory');

  return CATEGORIES.map((category) => {
    const isSelected = filters.categories.includes(category);
    return (
      <Chip
        key={category}
        role="checkbox"
        icon={isSelected ? 'checkmark' : CATEGORY_ICONS[category]}
        label={t(`categories.${category}`)}
        selected={isSelected}
        onPress={() => onChange(toggleCategory(filters, category))}
      />
    );
  });
}
