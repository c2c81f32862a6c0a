import type { Translation } from '@/i18n/types';

export const listingEditor: Translation<'listingEditor'> = {};
