import type { Translation } from '@/i18n/types';

export const profile: Translation<'profile'> = {
  title: 'Pwofil',
  memberSince: 'Manm depi {{date}}',
  favorites: 'Favori',
  myListings: 'Biznis mwen yo',
  myReviews: 'Evalyasyon mwen yo',
  hidden:
    'Yo rapòte pwofil ou. Li p ap parèt nan rechèch ni pami manm aktif yo jiskaske yon moderatè remete l.',
  moderationQueue: 'Lis moderasyon',
  confirmEmail: { message: 'Konfime adrès imèl ou pou pwoteje kont ou.', action: 'Konfime' },
};
