import type { Category, ListingSummary } from '@/features/listings';

export const AREA_LEVELS = ['country', 'region', 'city'] as const;
export type AreaLevel = (typeof AREA_LEVELS)[number];

/** A facet value, with its name in the user's language. */
export interface Area {
  value: string;
  label: string;
}

export interface DirectoryFilters extends Partial<Record<AreaLevel, Area>> {
  categories: Category[];
}

export const NO_FILTERS: DirectoryFilters = { categories: [] };

export function countFilters(filters: DirectoryFilters): number {
  return filters.categories.length + AREA_LEVELS.filter((level) => filters[level]).length;
}

export function toggleCategory(filters: DirectoryFilters, category: Category): DirectoryFilters {
  const categories = filters.categories.includes(category)
    ? filters.categories.filter((selectedCategory) => selectedCategory !== category)
    : [...filters.categories, category].sort();
  return { ...filters, categories };
}

export function matchesFilters(listing: ListingSummary, filters: DirectoryFilters): boolean {
  return (
    (filters.categories.length === 0 || filters.categories.includes(listing.category)) &&
    AREA_LEVELS.every((level) => !filters[level] || filters[level].value === listing[level])
  );
}

export function createFilterParameters({
  categories,
  country,
  region,
  city,
}: DirectoryFilters): Partial<Record<'category' | AreaLevel, string>> {
  return {
    category: categories.join() || undefined,
    country: country?.value,
    region: region?.value,
    city: city?.value,
  };
}
