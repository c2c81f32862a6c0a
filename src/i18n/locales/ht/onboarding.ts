import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  title: 'Byenveni sou Kote Nou',
  subtitle: 'Chwazi kijan manm yo ap wè ou bò kote evalyasyon ak mesaj ou yo.',
  finish: 'Ann kòmanse',
};
