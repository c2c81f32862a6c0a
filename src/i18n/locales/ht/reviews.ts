import type { Translation } from '@/i18n/types';

export const reviews: Translation<'reviews'> = {};
