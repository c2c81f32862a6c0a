import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  progress: 'Étape {{step}} sur {{stepCount}}',
  language: {
    title: 'Quelle langue préférez-vous ?',
    subtitle: 'Vous pourrez en changer à tout moment dans les paramètres.',
  },
  identity: {
    title: 'Comment vous appeler ?',
    subtitle: 'Les membres voient ce nom et cette photo à côté de vos avis et de vos messages.',
  },
  homeCity: {
    title: 'Où habitez-vous ?',
    subtitle:
      'Votre ville sert à afficher les entreprises et les membres autour de vous. Vous pouvez ne pas l’indiquer.',
  },
  finish: 'Commencer',
};
