import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  title: 'Bienvenue sur Kote Nou',
  subtitle: 'Choisissez le nom et la photo que verront les membres.',
  finish: 'Commencer',
};
