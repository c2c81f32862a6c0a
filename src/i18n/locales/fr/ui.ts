import type { Translation } from '@/i18n/types';

export const ui: Translation<'ui'> = {};
