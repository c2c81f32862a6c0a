import type { Translation } from '@/i18n/types';

export const uploads: Translation<'uploads'> = {
  chooseFromLibrary: 'Choisir dans vos photos',
  takePhoto: 'Prendre une photo',
  uploading: 'Envoi en cours : {{name}}',
  retryUpload: 'Échec de l’envoi : {{name}}. Réessayer',
  removeFile: 'Retirer {{name}}',
  limitReached_one: 'Une seule photo a pu être ajoutée.',
  limitReached_other: 'Seules {{count}} photos ont pu être ajoutées.',
  unreadableImage: 'Impossible d’ouvrir une photo. Essayez-en une autre.',
  camera: {
    title: 'Appareil photo',
    capture: 'Prendre la photo',
    flip: 'Changer d’objectif',
    preview: 'La photo que vous avez prise',
    retake: 'Reprendre',
    confirm: 'Utiliser la photo',
    failed: 'L’appareil photo ne répond pas. Choisissez plutôt dans vos photos.',
    deniedTitle: 'L’accès à l’appareil photo est désactivé',
    deniedMessage:
      'Kote Nou ne l’utilise que lorsque vous prenez une photo. Vous pouvez l’autoriser dans les réglages du téléphone.',
  },
};
