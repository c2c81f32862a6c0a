import type { Translation } from '@/i18n/types';

export const verification: Translation<'verification'> = {};
