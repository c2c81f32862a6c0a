import type { Translation } from '@/i18n/types';

export const forum: Translation<'forum'> = {};
