import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  title: 'Byenvini sou Kote Nou',
  subtitle: 'Chwazi kijan manm yo ap wè ou bò kote evalyasyon ak mesaj ou yo.',
  finish: 'Ann kòmanse',
};
