import type { Translation } from '@/i18n/types';

export const reports: Translation<'reports'> = {};
