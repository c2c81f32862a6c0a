import type { Translation } from '@/i18n/types';

export const moderation: Translation<'moderation'> = {};
