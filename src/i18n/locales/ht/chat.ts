import type { Translation } from '@/i18n/types';

export const chat: Translation<'chat'> = {};
