import type { Translation } from '@/i18n/types';

export const map: Translation<'map'> = {
  loading: 'Chargement de la carte',
  failureTitle: 'La carte ne s’est pas chargée',
  zoomIn: 'Zoom avant',
  zoomOut: 'Zoom arrière',
  cluster: 'Groupe de {{total}} entreprises',
  picker: {
    title: 'Déplacer le repère',
    hint: 'Faites glisser la carte pour placer le repère sur votre entrée.',
    confirm: 'Choisir cet endroit',
    failureMessage: 'Vous pouvez enregistrer votre entreprise et déplacer le repère plus tard.',
    moveNorth: 'Déplacer vers le nord',
    moveSouth: 'Déplacer vers le sud',
    moveEast: 'Déplacer vers l’est',
    moveWest: 'Déplacer vers l’ouest',
  },
};
