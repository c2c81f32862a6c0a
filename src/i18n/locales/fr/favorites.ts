import type { Translation } from '@/i18n/types';

export const favorites: Translation<'favorites'> = {};
