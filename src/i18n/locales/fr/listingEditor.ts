import type { Translation } from '@/i18n/types';

export const listingEditor: Translation<'listingEditor'> = {
  createTitle: 'Ajouter votre entreprise',
  editTitle: 'Modifier l’entreprise',
  submit: 'Soumettre',
  resubmit: 'Soumettre à nouveau',
  sendingPhotos: 'Envoi des photos…',
  submitted: 'Envoyé ! Un modérateur va l’examiner.',
  saved: 'Vos modifications sont enregistrées.',
  draftRestored: 'Votre brouillon a été conservé. Il n’a pas encore été envoyé.',
  photos: {
    add: 'Ajouter des photos',
    emptyHint: 'Jusqu’à {{limit}} photos. Sans photo, les membres voient un motif.',
    hint: '{{photoCount}} sur {{limit}}. Touchez une photo pour la mettre en couverture.',
    label: 'Photo {{position}}',
    cover: 'Couverture',
    makeCover: 'Mettre en couverture',
    view: 'Voir en grand',
    failed: 'Une photo n’a pas été envoyée. Réessayez ou retirez-la.',
    missing_one:
      'Il manque une photo : un brouillon ne garde que les photos envoyées, pendant un jour. Ajoutez-la de nouveau.',
    missing_other:
      'Il manque {{count}} photos : un brouillon ne garde que les photos envoyées, pendant un jour. Ajoutez-les de nouveau.',
  },
  about: {
    title: 'Votre entreprise',
    description: 'Ce que les membres voient en premier.',
    name: 'Nom de l’entreprise',
    category: 'Catégorie',
    categoryRequired: 'Choisissez une catégorie.',
    affiliation: 'Lien avec la communauté',
    affiliationRequired: 'Choisissez l’une des deux options.',
    affiliationHints: {
      haitian_owned: 'Son propriétaire est haïtien ou d’origine haïtienne.',
      haitian_serving: 'Elle propose des produits haïtiens ou un service en créole.',
    },
    descriptionLabel: 'Description',
    descriptionPlaceholder: 'Ce que vous proposez, et ce qui fait votre réputation',
  },
  location: {
    title: 'Emplacement',
    description: 'Pour que les membres des environs vous trouvent.',
    address: 'Adresse',
    addressPlaceholder: 'Delmas 33, #12, près de l’église',
    locality: 'Ville ou quartier',
    suggestions: 'Touchez votre ville ou votre quartier',
    localityRequired: 'Choisissez votre ville ou votre quartier.',
    chooseNearestTown: 'Chercher la ville la plus proche',
    changeLocality: 'Lieu choisi : {{locality}}. Modifier',
    pin: 'Repère sur la carte',
    hiddenPinHint:
      'Les membres voient le centre de votre ville ou de votre quartier, jamais ce repère.',
    hideAddress: 'Masquer mon adresse',
    hideAddressHint:
      'Pour une activité à domicile. Les membres ne voient que votre ville ou votre quartier.',
  },
  hours: {
    title: 'Horaires',
    description: 'Facultatif, à l’heure locale de l’entreprise.',
    addFirstSchedule: 'Ajouter des horaires',
    addSchedule: 'Horaires pour d’autres jours',
    removeSchedule: 'Retirer ces horaires',
    opens: 'Ouvre à',
    closes: 'Ferme à',
    closesNextDay: 'Ferme le lendemain.',
    addRange: 'Rouvrir après une pause',
    removeRange: 'Retirer cette plage horaire',
    allDay: 'Ouvert 24 h/24',
    closedDays: 'Fermé : {{days}}',
    daysRequired: 'Choisissez au moins un jour pour chaque horaire.',
    byAppointment: 'Sur rendez-vous',
  },
  contact: {
    title: 'Contact et liens',
    description: 'Chacun devient un bouton sur votre fiche.',
    phone: {
      label: 'Téléphone',
      placeholder: 'Numéro local ou international',
    },
    whatsapp: {
      label: 'WhatsApp',
      placeholder: '+509 34 12 34 56',
    },
    bookingUrl: {
      label: 'Lien de réservation',
      placeholder: 'exemple.com/reserver',
    },
    orderUrl: {
      label: 'Lien de commande',
      placeholder: 'exemple.com/menu',
    },
    inquiryUrl: {
      label: 'Lien de contact',
      placeholder: 'exemple.com/contact',
    },
  },
  warnings: {
    title: 'Enregistrer ces modifications ?',
    returnsToReview:
      'Changer le nom ou le lien avec la communauté retire votre entreprise de l’annuaire jusqu’à une nouvelle approbation.',
    losesVerification: 'Un nouveau nom retire le badge Vérifié. Vous pourrez le redemander.',
  },
  myListings: {
    title: 'Mes entreprises',
    emptyTitle: 'Faites connaître votre entreprise',
    emptyMessage: 'Ajoutez-la à l’annuaire pour que la communauté vous trouve.',
    edit: 'Modifier {{name}}',
    options: 'Plus d’options pour {{name}}',
  },
  statuses: {
    pending: 'En attente',
    active: 'Publiée',
    rejected: 'Refusée',
    hidden: 'Masquée',
  },
  notices: {
    pending:
      'Elle n’est visible que par vous jusqu’à son approbation. Nous vous préviendrons par e-mail.',
    hidden:
      'Elle est masquée à la suite de signalements ou d’une décision de modération. La modifier ne la rétablit pas.',
    rejectionReason: 'Motif du refus :',
  },
  deletion: {
    title: 'Supprimer cette entreprise ?',
    message: 'La fiche « {{name}} », ses photos et ses avis seront supprimés définitivement.',
    confirm: 'Supprimer l’entreprise',
    done: 'L’entreprise est supprimée.',
  },
};
