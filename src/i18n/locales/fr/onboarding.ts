import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  title: 'Bienvenue sur Kote Nou',
  subtitle: 'Choisissez comment les membres vous voient à côté de vos avis et de vos messages.',
  finish: 'Commencer',
};
