import type { Translation } from '@/i18n/types';

export const localities: Translation<'localities'> = {};
