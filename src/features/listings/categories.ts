import type { IconName } from '@/components/ui';
import type { PinAppearance } from '@/features/map';
import { categoryPalettes } from '@/theme';

import type { Category } from './types';

export const CATEGORIES = [
  'restaurant',
  'salon',
  'shop',
  'professional_service',
  'other',
] as const satisfies readonly Category[];

export const CATEGORY_ICONS: Record<Category, IconName> = {
  restaurant: 'restaurant-outline',
  salon: 'cut-outline',
  professional_service: 'briefcase-outline',
  shop: 'bag-handle-outline',
  other: 'sparkles-outline',
};

export const FILLED_CATEGORY_ICONS: Record<Category, IconName> = {
  restaurant: 'restaurant',
  salon: 'cut',
  professional_service: 'briefcase',
  shop: 'bag-handle',
  other: 'sparkles',
};

export function getPinAppearance(category: Category): PinAppearance {
  return { icon: FILLED_CATEGORY_ICONS[category], color: categoryPalettes[category][0] };
}
