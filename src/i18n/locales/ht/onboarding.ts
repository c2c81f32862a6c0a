import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {};
