import type { Translation } from '@/i18n/types';

export const tutorial: Translation<'tutorial'> = {
  title: 'Découvrir les messages',
  position: 'Étape {{position}} sur {{total}}',
  finish: 'J’ai compris',
  pages: {
    reply: {
      title: 'Glissez pour répondre',
      message:
        'Faites glisser un message vers la droite pour y répondre. Touchez une citation pour revoir l’original.',
    },
    actions: {
      title: 'Appuyez longuement',
      message:
        'Gardez le doigt sur un message pour le transférer ou le copier, ou pour modifier ou supprimer les vôtres.',
    },
    mention: {
      title: 'Mentionnez quelqu’un',
      message: 'Dans un groupe, tapez @ et choisissez un membre.',
    },
    offline: {
      title: 'Pas de réseau ? Écrivez quand même',
      message: 'Vos messages attendent sur votre téléphone et partent au retour de la connexion.',
    },
    privacy: {
      title: 'Choisissez qui vous écrit',
      message:
        'Activez un code d’invitation dans les paramètres. Vous pouvez aussi masquer une conversation, bloquer ou signaler.',
    },
  },
  samples: {
    question: 'Qui a du bon pikliz ?',
    answer: 'Je t’en apporte !',
    mention: 'Merci @',
    firstName: 'Nadège',
    secondName: 'Wilner',
    code: 'K7MP 4XRA',
  },
};
