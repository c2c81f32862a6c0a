import type { Translation } from '@/i18n/types';

export const uploads: Translation<'uploads'> = {
  chooseFromLibrary: 'Chwazi nan foto ou yo',
  takePhoto: 'Pran yon foto',
  uploading: 'N ap voye {{name}}',
  retryUpload: '{{name}} pa t ale. Eseye ankò',
  removeFile: 'Retire {{name}}',
  limitReached_one: 'Te gen plas pou yon sèl foto.',
  limitReached_other: 'Te gen plas pou {{count}} foto sèlman.',
  unreadableImage: 'Gen yon foto nou pa ka louvri. Eseye yon lòt.',
  camera: {
    title: 'Kamera',
    capture: 'Pran foto a',
    flip: 'Chanje kamera',
    preview: 'Foto ou sot pran an',
    retake: 'Pran yon lòt',
    confirm: 'Sèvi ak foto a',
    failed: 'Kamera a pa mache. Chwazi nan foto ou yo pito.',
    deniedTitle: 'Nou pa gen aksè ak kamera a',
    deniedMessage:
      'Kote Nou sèvi ak kamera a sèlman lè w ap pran yon foto. Ou ka bay pèmisyon an nan paramèt telefòn ou.',
  },
};
