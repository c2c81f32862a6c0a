import type { Translation } from '@/i18n/types';

export const uploads: Translation<'uploads'> = {};
