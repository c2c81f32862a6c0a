import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  title: 'Bienvenue sur Kote Nou',
  subtitle: 'Choisissez le nom et la photo qui accompagneront vos avis et vos messages.',
  finish: 'Commencer',
};
