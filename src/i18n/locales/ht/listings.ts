import type { Translation } from '@/i18n/types';

export const listings: Translation<'listings'> = {};
