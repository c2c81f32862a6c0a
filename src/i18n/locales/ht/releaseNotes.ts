import type { Translation } from '@/i18n/types';

export const releaseNotes: Translation<'releaseNotes'> = {};
