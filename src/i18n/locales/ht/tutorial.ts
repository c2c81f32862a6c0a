import type { Translation } from '@/i18n/types';

export const tutorial: Translation<'tutorial'> = {};
