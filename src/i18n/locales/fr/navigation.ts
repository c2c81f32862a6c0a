import type { Translation } from '@/i18n/types';

export const navigation: Translation<'navigation'> = {
  tabs: { Directory: 'Annuaire', Community: 'Communauté', Messages: 'Messages', Profile: 'Profil' },
  tabWithUnread_one: '{{label}}, {{count}} non lu',
  tabWithUnread_other: '{{label}}, {{count}} non lus',
  add: {
    label: 'Ajouter',
    title: 'Que voulez-vous ajouter ?',
    listing: 'Ajouter votre entreprise',
    listingDescription: 'Faites-vous connaître de la communauté',
    thread: 'Lancer une discussion',
    threadDescription: 'Posez une question ou partagez une nouvelle sur le forum',
    group: 'Créer un groupe',
    groupDescription: 'Échangez autour d’un quartier, d’un métier ou d’une passion',
  },
};
