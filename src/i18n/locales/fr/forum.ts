import type { Translation } from '@/i18n/types';

export const forum: Translation<'forum'> = {
  title: 'Forum',
  newThread: 'Lancer une discussion',
  commentCount_one: '{{count}} commentaire',
  commentCount_other: '{{count}} commentaires',
  empty: {
    title: 'Pas encore de discussion',
    message: 'Posez une question ou partagez une nouvelle avec la communauté.',
  },
  form: {
    screenTitle: 'Nouvelle discussion',
    title: 'Titre',
    titlePlaceholder: 'De quoi voulez-vous parler ?',
    body: 'Détails',
    bodyPlaceholder: 'Écrivez en créole, en français ou en anglais.',
    privacy:
      'Tous les membres peuvent lire le forum. N’y mettez ni adresse personnelle ni projet de voyage.',
    submit: 'Publier',
  },
  thread: {
    title: 'Discussion',
    options: 'Options de la discussion',
    gone: 'Cette discussion n’est plus disponible',
    goneMessage: 'Elle a été supprimée ou masquée.',
    deleteTitle: 'Supprimer cette discussion ?',
    deleteMessage: 'Elle sera supprimée définitivement, avec tous ses commentaires.',
  },
  comment: {
    label: 'Commenter',
    options: 'Options du commentaire',
    postedAtEnd: 'Votre commentaire est publié à la fin de la discussion.',
    posted: 'Votre commentaire est publié.',
    threadAuthor: 'Auteur',
    emptyTitle: 'Pas encore de commentaire',
    emptyMessage: 'Soyez la première personne à répondre.',
    deleteTitle: 'Supprimer ce commentaire ?',
    deleteMessage: 'Il sera supprimé définitivement.',
  },
};
