import type { Translation } from '@/i18n/types';

export const directory: Translation<'directory'> = {};
