import type { Translation } from '@/i18n/types';

export const profile: Translation<'profile'> = {
  title: 'Profil',
  memberSince: 'Membre depuis {{date}}',
  followers_one: 'Abonné',
  followers_other: 'Abonnés',
  following_one: 'Abonnement',
  following_other: 'Abonnements',
  favorites: 'Favoris',
  myListings: 'Mes entreprises',
  myReviews: 'Mes avis',
  publicProfile: 'Voir mon profil public',
  moderationQueue: 'File de modération',
  confirmEmail: {
    message: 'Confirmez votre adresse e-mail pour protéger votre compte.',
    action: 'Confirmer',
  },
};
