import type { Translation } from '@/i18n/types';

export const community: Translation<'community'> = {};
