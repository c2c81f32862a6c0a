import type { Translation } from '@/i18n/types';

export const settings: Translation<'settings'> = {
  title: 'Paramètres',
  language: 'Langue',
  appearance: { title: 'Apparence', system: 'Auto', light: 'Claire', dark: 'Sombre' },
  privacy: {
    title: 'Vie privée',
    chatVisible: 'Visibilité en ligne',
    chatVisibleDescription:
      'Apparaître dans « Actifs près de chez vous » et montrer quand vous êtes en ligne.',
    blockedUsers: 'Membres bloqués',
  },
  account: { title: 'Compte', emailConfirmed: 'E-mail confirmé' },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    mission:
      '« Kote nou » veut dire « chez nous » : les entreprises haïtiennes et leur communauté, au pays comme dans la diaspora.',
    legal: 'Règles et vie privée',
    credits: 'Sources des données',
    geoNames: 'Noms de lieux et codes postaux, adaptés',
    simpleMaps: 'Villes du monde, adaptées',
    license: 'Licence des données de lieux',
    map: 'Cartes © Mapbox et OpenStreetMap',
    translations: 'Les traductions ont été rédigées par un modèle d’IA.',
  },
  legal: {
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    'community-standards': 'Règles de la communauté',
    'account-deletion': 'Suppression d’un compte',
  },
};
