import type { Translation } from '@/i18n/types';

export const reports: Translation<'reports'> = {
  titles: {
    user: 'Signaler ce membre',
    listing: 'Signaler cette entreprise',
    review: 'Signaler cet avis',
    message: 'Signaler ce message',
    thread: 'Signaler cette discussion',
    comment: 'Signaler ce commentaire',
  },
  reasonLabel: 'Quel est le problème ?',
  reasonRequired: 'Choisissez un motif.',
  reasons: {
    spam: 'Spam ou arnaque',
    harassment: 'Harcèlement ou menaces',
    false_info: 'Fausse information',
    other: 'Autre chose',
  },
  noteLabel: 'Précisions',
  notePlaceholder: 'Que doit savoir la modération ?',
  privacy: {
    other: 'Seule la modération voit votre signalement. L’auteur ne saura pas qui l’a envoyé.',
    message:
      'La modération voit ce message, pas le reste de la conversation. Son auteur ne saura pas qui l’a signalé.',
    user: 'Ce membre ne saura pas qui l’a signalé. Si votre conversation est indisponible, la modération voit aussi les derniers messages qu’il vous a envoyés.',
  },
  submit: 'Signaler',
  submitted: 'Merci. La modération va examiner votre signalement.',
  discardTitle: 'Abandonner ce signalement ?',
};
