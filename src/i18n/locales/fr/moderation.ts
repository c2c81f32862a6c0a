import type { Translation } from '@/i18n/types';

export const moderation: Translation<'moderation'> = {
  title: 'Modération',
  sectionsLabel: 'Listes',
  sections: {
    reports: 'Signalements',
    listings: 'Fiches',
    verificationRequests: 'Vérifications',
    actions: 'Décisions',
    hiddenItems: 'Masqués',
    suspendedUsers: 'Suspendus',
  },
  sectionWithCount: '{{name}} · {{itemCount}}',
  nextSection: 'Suite : {{name}}',
  captionPair: '{{first}} · {{second}}',
  excerpt: '{{excerpt}}…',
  targets: {
    user: 'Profil',
    listing: 'Fiche',
    review: 'Avis',
    message: 'Message',
    thread: 'Discussion',
    comment: 'Commentaire',
  },
  actions: {
    approve: 'Approuver',
    reject: 'Refuser',
    dismiss: 'Classer',
    hide: 'Masquer',
    suspend: 'Suspendre',
    restore: 'Rétablir',
    unsuspend: 'Réactiver',
    unsuspendNamed: 'Réactiver {{name}}',
    readAll: 'Tout lire',
    refresh: 'Actualiser',
  },
  outcomes: {
    approve_listing: 'Fiche approuvée',
    reject_listing: 'Fiche refusée',
    approve_verification: 'Entreprise vérifiée',
    reject_verification: 'Vérification refusée',
    dismiss: 'Signalements classés',
    hide: 'Contenu masqué',
    restore: 'Contenu rétabli',
    suspend: 'Membre suspendu',
    unsuspend: 'Suspension levée',
  },
  reports: {
    order: 'Les plus urgents d’abord',
    count_one: '{{count}} signalement',
    count_other: '{{count}} signalements',
    autoHidden: 'Masqué en attendant',
    editedVersion: 'Après modification',
    note: '« {{note}} »',
    messageCaption: 'Message reçu le {{time}}',
    replyCaption: 'Réponse à un avis · {{date}}',
    openPhoto: 'Ouvrir la photo signalée {{number}}',
    openListing: 'Voir la fiche',
  },
  accountAge: {
    new: 'Nouveau compte',
    days_one: 'membre depuis {{count}} jour',
    days_other: 'membre depuis {{count}} jours',
    months_one: 'membre depuis {{count}} mois',
    months_other: 'membre depuis {{count}} mois',
    years_one: 'membre depuis {{count}} an',
    years_other: 'membre depuis {{count}} ans',
  },
  reporter: {
    title: 'Signalé par {{name}}',
    selectReports: 'Sélectionner tous ses signalements',
    openProfile: 'Voir le profil',
    suspend: 'Suspendre pour signalements abusifs',
  },
  selection: {
    selectAll: 'Tout sélectionner',
    clear: 'Tout désélectionner',
    item: 'Sélectionner : {{target}}, {{name}}',
    dismiss_one: 'Classer {{count}} élément',
    dismiss_other: 'Classer {{count}} éléments',
    confirmTitle_one: 'Classer {{count}} élément sans suite ?',
    confirmTitle_other: 'Classer {{count}} éléments sans suite ?',
    confirmMessage:
      'Ce que ces signalements ont masqué réapparaît, et d’autres ne pourront le masquer qu’après une modification.',
    dismissed_one: '{{count}} élément classé',
    dismissed_other: '{{count}} éléments classés',
  },
  suspension: {
    title: 'Suspendre {{name}} ?',
    message:
      'Ce membre ne pourra plus publier ni écrire, et son profil, ses entreprises et ses avis seront masqués. Vous pourrez annuler dans l’historique.',
  },
  preview: {
    title: 'Aperçu de la fiche',
    open: 'Examiner',
    openNamed: 'Examiner {{name}}',
    notice:
      'Pas encore publique. Vérifiez que l’entreprise existe et qu’elle est haïtienne ou sert la communauté.',
  },
  verification: {
    openImage: 'Ouvrir le justificatif',
    openPdf: 'Ouvrir le justificatif (PDF)',
    pdfFailed:
      'Impossible d’ouvrir le PDF. Vérifiez votre connexion et la présence d’un lecteur PDF.',
    confirmTitle: 'Vérifier {{name}} ?',
    confirmMessage: 'La fiche reçoit le badge Vérifié et le document est supprimé.',
  },
  rejection: {
    titles: {
      listing: 'Refuser cette fiche',
      verification: 'Refuser cette demande',
    },
    reason: 'Motif',
    hint: 'Le propriétaire le lira : dites quoi corriger.',
    submit: 'Refuser et prévenir',
    incomplete: {
      label: 'Fiche incomplète',
      text: 'Merci de décrire votre activité et d’ajouter un moyen de vous joindre.',
    },
    unaffiliated: {
      label: 'Sans lien avec Haïti',
      text: 'Merci d’expliquer en quoi cette entreprise est haïtienne ou sert la communauté.',
    },
    duplicate: {
      label: 'Doublon',
      text: 'Cette entreprise figure déjà dans l’annuaire.',
    },
    unreadable: {
      label: 'Illisible',
      text: 'Le document est illisible. Merci d’envoyer une copie plus nette.',
    },
    mismatch: {
      label: 'Nom différent',
      text: 'Le nom sur le document ne correspond pas à la fiche.',
    },
    expired: {
      label: 'Expiré',
      text: 'Le document a expiré. Merci d’en envoyer un à jour.',
    },
  },
  history: {
    title: 'Historique',
    byline: 'Par {{name}} · {{time}}',
    suspendedSince: 'Depuis le {{date}}',
    photosOnly: 'Photos sans texte',
    hiddenProfile: 'Absent de la recherche et des membres actifs',
  },
  empty: {
    reports: {
      title: 'Aucun signalement',
      message: 'Ce que les membres signalent apparaît ici.',
    },
    listings: {
      title: 'Aucune fiche à examiner',
      message: 'Les entreprises nouvelles ou renommées attendent ici votre accord.',
    },
    verificationRequests: {
      title: 'Aucun document à vérifier',
      message: 'Les demandes de badge Vérifié apparaissent ici.',
    },
    actions: {
      title: 'Aucune décision',
      message: 'Toutes les décisions de modération sont consignées ici.',
    },
    hiddenItems: {
      title: 'Rien n’est masqué',
      message: 'Les contenus masqués peuvent être rétablis ici.',
    },
    suspendedUsers: {
      title: 'Aucun membre suspendu',
      message: 'Les suspensions peuvent être levées ici.',
    },
  },
};
