import type { Translation } from '@/i18n/types';

export const map: Translation<'map'> = {};
