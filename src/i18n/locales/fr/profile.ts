import type { Translation } from '@/i18n/types';

export const profile: Translation<'profile'> = {
  title: 'Profil',
  memberSince: 'Membre depuis {{date}}',
  favorites: 'Favoris',
  myListings: 'Mes entreprises',
  myReviews: 'Mes avis',
  hidden:
    'À la suite de signalements, votre profil n’apparaît ni dans la recherche ni parmi les membres actifs, jusqu’à ce que la modération le rétablisse.',
  moderationQueue: 'Modération',
  confirmEmail: {
    message: 'Confirmez votre adresse e-mail pour protéger votre compte.',
    action: 'Confirmer',
  },
};
