import type { Translation } from '@/i18n/types';

export const navigation: Translation<'navigation'> = {};
