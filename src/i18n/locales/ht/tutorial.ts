import type { Translation } from '@/i18n/types';

export const tutorial: Translation<'tutorial'> = {
  title: 'Kijan Mesaj mache',
  position: 'Etap {{position}} sou {{total}}',
  finish: 'Mwen konprann',
  pages: {
    reply: {
      title: 'Glise pou reponn',
      message: 'Glise yon mesaj adwat pou reponn li. Peze yon sitasyon pou tounen sou mesaj la.',
    },
    actions: {
      title: 'Peze kenbe pou plis',
      message:
        'Peze kenbe yon mesaj pou transfere l oswa kopye l. Ou ka modifye oswa efase pa w yo.',
    },
    mention: {
      title: 'Mansyone yon moun',
      message: 'Nan yon gwoup, tape @ epi chwazi yon manm.',
    },
    offline: {
      title: 'Pa gen siyal? Kontinye ekri',
      message: 'Mesaj ou yo ap tann sou telefòn ou, epi y ap pati lè koneksyon an tounen.',
    },
    privacy: {
      title: 'Se ou ki deside kiyès ki ekri w',
      message:
        'Aktive yon kòd envitasyon nan Paramèt. Ou ka kache yon konvèsasyon, bloke oswa rapòte tou.',
    },
  },
  samples: {
    question: 'Kiyès ki gen bon pikliz?',
    answer: 'M ap pote pou ou!',
    mention: 'Mèsi @',
    firstName: 'Nadège',
    secondName: 'Wilner',
    code: 'K7MP 4XRA',
  },
};
