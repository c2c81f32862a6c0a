import type { Translation } from '@/i18n/types';

export const onboarding: Translation<'onboarding'> = {
  progress: 'Etap {{step}} sou {{stepCount}}',
  language: { title: 'Ki lang ou pi pito?', subtitle: 'Ou ka chanje l nenpòt lè nan Paramèt.' },
  identity: {
    title: 'Kijan pou nou rele ou?',
    subtitle: 'Manm yo ap wè non ak foto sa a bò kote evalyasyon ak mesaj ou yo.',
  },
  homeCity: {
    title: 'Ki kote ou rete?',
    subtitle: 'Nou sèvi ak vil ou pou montre biznis ak manm ki bò kote ou. Ou pa oblije mete l.',
  },
  finish: 'Ann kòmanse',
};
