import type { Translation } from '@/i18n/types';

export const nearMe: Translation<'nearMe'> = {};
