import type { Translation } from '@/i18n/types';

export const verification: Translation<'verification'> = {
  title: 'Vérification',
  introTitle: 'Prouvez que c’est votre entreprise',
  introMessage: 'Un modérateur examine un document, puis votre fiche reçoit le badge Vérifié.',
  privacy: 'Seuls les modérateurs voient ce document. Il est supprimé après leur décision.',
  proof: {
    label: 'Justificatif',
    hint: 'Une licence, une patente, un avis d’imposition ou une facture au nom de l’entreprise.',
    required: 'Ajoutez une photo ou un fichier de votre document.',
    addPhoto: 'Ajouter une photo',
    addPhotoHint: 'Avec l’appareil photo ou dans vos photos',
    addFile: 'Choisir un fichier',
    addFileHint: 'Un PDF ou une image',
    photo: 'Photo du document',
    tooLarge:
      'Ce fichier est trop lourd. Choisissez-en un de moins de {{limit}} Mo, ou prenez une photo.',
    unreadable: 'Impossible d’ouvrir ce fichier. Choisissez un PDF ou une image.',
  },
  note: 'Note pour le modérateur',
  submit: 'Demander la vérification',
  rejected: 'Votre dernière demande a été refusée.',
  pendingTitle: 'Votre demande est en cours d’examen',
  pendingMessage: 'Envoyée le {{date}}. Vous recevrez la décision par e-mail.',
  approvedTitle: 'Votre entreprise est vérifiée',
  approvedMessage: 'Les membres voient le badge Vérifié sur votre fiche.',
};
