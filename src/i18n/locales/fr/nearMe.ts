import type { Translation } from '@/i18n/types';

export const nearMe: Translation<'nearMe'> = {
  label: 'Près de moi',
  locating: 'Localisation en cours. Votre position exacte ne quitte jamais ce téléphone.',
  resultCount_one: '{{count}} entreprise près de vous',
  resultCount_other: '{{count}} entreprises près de vous',
  closestToHome: 'Près de chez vous : {{city}}',
  chooseCity: 'Choisir votre ville',
  noHomeCity:
    'Ou choisissez votre ville pour voir les entreprises les plus proches. Elle figurera sur votre profil.',
  kilometers: '{{value}} km',
  miles: '{{value}} mi',
  denied: {
    title: 'Localisation non autorisée',
    message:
      '« Près de moi » ne vous localise qu’à votre demande, et votre position exacte reste sur ce téléphone. Autorisez-le dans les réglages.',
  },
  disabled: {
    title: 'La localisation est désactivée',
    message: 'Activez la localisation dans les réglages du téléphone, puis réessayez.',
  },
  unavailable: {
    title: 'Votre position est introuvable',
    message: 'Réessayez dehors ou près d’une fenêtre.',
  },
};
