import type { Translation } from '@/i18n/types';

export const chat: Translation<'chat'> = {
  you: 'Vous',
  unavailableUser: 'Indisponible',
  copied: 'Copié',
  list: {
    title: 'Messages',
    search: 'Rechercher une conversation',
    filters: {
      all: 'Toutes',
      unread: 'Non lues',
      groups: 'Groupes',
    },
    previewWithSender: '{{name}} : {{text}}',
    draft: 'Brouillon : {{text}}',
    unreadCount_one: '{{count}} message non lu',
    unreadCount_other: '{{count}} messages non lus',
    markRead: 'Marquer comme lue',
    showAll: 'Tout afficher',
    empty: {
      all: {
        title: 'Pas encore de conversation',
        message:
          'Écrivez à un membre ou à une entreprise, ou réunissez vos proches dans un groupe.',
      },
      unread: {
        title: 'Vous êtes à jour',
        message: 'Vous avez lu tous vos messages.',
      },
      groups: {
        title: 'Pas encore de groupe',
        message: 'Créez-en un pour votre quartier, votre métier ou votre passion.',
      },
      search: {
        title: 'Aucune conversation trouvée',
        message: 'Vérifiez le nom ou commencez une conversation.',
      },
    },
  },
  status: {
    connecting: 'Connexion…',
    queued: 'Vos messages partiront plus tard.',
    typing: 'écrit…',
    usersTyping_one: '{{names}} écrit…',
    usersTyping_other: '{{names}} écrivent…',
    lastActive: 'Dernière visite : {{time}}',
  },
  history: {
    emptyTitle: 'Pas encore de message',
    directIntro: 'Votre conversation commence ici. Bonjou !',
    groupIntro: 'Le groupe commence ici. Byenvini !',
    addedBy:
      'Vous avez rejoint le groupe à l’invitation de {{name}}. Vous voyez les messages envoyés depuis.',
    unreadMarker: 'Messages non lus',
    jumpToLatest: 'Aller au dernier message',
    loadOlder: 'Charger les messages précédents',
    originalTooOld: 'Ce message est plus ancien. Touchez à nouveau pour continuer.',
  },
  message: {
    edited: 'modifié',
    deleted: 'Message supprimé',
    hidden: 'Masqué après signalement',
    unavailable: 'Message indisponible',
    forwarded: 'Transféré',
    photos_one: 'Photo',
    photos_other: '{{count}} photos',
    status: {
      sending: 'Envoi en cours',
      failed: 'Non envoyé',
      sent: 'Envoyé',
      read: 'Lu',
    },
    sendFailed: 'Non envoyé. Touchez pour réessayer.',
    editFailed: 'Modification non enregistrée. Touchez pour réessayer.',
    deleteFailed: 'Non supprimé. Touchez pour réessayer.',
    discardChange: 'Abandonner ce changement',
    reply: 'Répondre',
    forward: 'Transférer',
    open: 'Ouvrir {{name}}',
    showOriginal: 'Affiche le message d’origine',
    deleteTitle: 'Supprimer ce message ?',
    deleteMessage: 'Il sera effacé pour tout le monde dans cette conversation.',
  },
  composer: {
    label: 'Message',
    attach: 'Ajouter des photos',
    photoLimit: 'Un message peut contenir {{count}} photos au plus.',
    tooLong_one: 'Ce message a {{count}} caractère de trop.',
    tooLong_other: 'Ce message a {{count}} caractères de trop.',
    replyingTo: 'Réponse à {{name}}',
    cancelReply: 'Annuler la réponse',
    editing: 'Modification du message',
    cancelEdit: 'Annuler la modification',
    removePreview: 'Retirer l’aperçu du lien',
    mentionList: 'Membres à mentionner',
    mention: 'Mentionner {{name}}',
    owner: 'Propriétaire',
  },
  forward: {
    title: 'Transférer à…',
    submit: 'Transférer ({{count}})',
    queued_one: 'Transfert vers {{count}} conversation',
    queued_other: 'Transfert vers {{count}} conversations',
  },
  direct: {
    block: 'Bloquer',
    unavailable: 'Vous ne pouvez pas écrire dans cette conversation.',
  },
  gone: {
    title: 'Cette conversation n’est pas disponible',
    message: 'Vous n’en faites plus partie.',
  },
  newChat: {
    title: 'Nouvelle conversation',
    contacts: 'Vos abonnements et vos contacts',
    groupDescription: 'Un quartier, un métier ou une passion',
  },
  picker: {
    search: 'Rechercher un membre',
    noContacts: {
      title: 'Cherchez quelqu’un par son nom',
      message: 'Les personnes que vous suivez ou à qui vous écrivez apparaîtront ici.',
    },
    noMatch: {
      title: 'Aucun membre ne porte ce nom',
      message: 'Vérifiez l’orthographe ou essayez seulement le prénom.',
    },
  },
  invitePrompt: {
    title: 'Code d’invitation requis',
    message:
      '{{name}} n’accepte de nouvelles conversations qu’avec un code d’invitation. Demandez-le-lui.',
    label: 'Code d’invitation',
    submit: 'Commencer',
  },
  topics: {
    neighborhood: 'Quartier',
    industry: 'Métier',
    interest: 'Passion',
  },
  topicDescriptions: {
    neighborhood: 'Des personnes qui vivent au même endroit',
    industry: 'Des personnes du même secteur',
    interest: 'Musique, foi, sport, cuisine…',
  },
  group: {
    new: 'Nouveau groupe',
    create: 'Créer le groupe',
    info: 'Infos du groupe',
    edit: 'Modifier le nom et le thème',
    name: 'Nom du groupe',
    namePlaceholder: 'Voisins de Saint-Michel',
    topic: 'Thème',
    members: 'Membres',
    memberCount_one: '{{count}} membre',
    memberCount_other: '{{count}} membres',
    admin: 'Admin',
    invite: 'Inviter des membres',
    add: 'Ajouter',
    addCount: 'Ajouter ({{count}})',
    invited_one: '{{count}} membre ajouté',
    invited_other: '{{count}} membres ajoutés',
    inviteRefused_one:
      'Vous ne pouvez pas ajouter {{names}}. Retirez cette personne pour continuer.',
    inviteRefused_other:
      'Vous ne pouvez pas ajouter {{names}}. Retirez ces personnes pour continuer.',
    alreadyMember: 'Déjà dans le groupe',
    limit: 'Un groupe compte {{count}} membres au plus.',
    removeNamed: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}} ?',
    removeMessage:
      'Cette personne n’aura plus accès aux messages du groupe. Seul un admin pourra l’ajouter à nouveau.',
    leave: 'Quitter le groupe',
    leaveTitle: 'Quitter ce groupe ?',
    leaveMessage:
      'Vous n’aurez plus accès à ses messages. Seule une personne que vous suivez pourra vous ajouter à nouveau.',
  },
  hidden: {
    title: 'Conversations masquées',
    hide: 'Masquer la conversation',
    done: 'Conversation masquée. Retrouvez-la dans les paramètres.',
    restore: 'Rétablir',
    restoreNamed: 'Rétablir {{name}}',
    restored: 'La conversation est de retour dans Messages.',
    explanation: 'Ces conversations restent silencieuses tant que vous ne les rétablissez pas.',
    emptyTitle: 'Aucune conversation masquée',
    emptyMessage: 'Appuyez longuement sur une conversation dans Messages pour la masquer.',
  },
  settings: {
    inviteGate: 'Code d’invitation',
    inviteGateDescription:
      'Les nouvelles personnes ont besoin de votre code pour vous écrire, mais pas vos abonnés ni vos contacts actuels.',
    yourCode: 'Votre code',
    ownerNotice:
      'Les clients qui veulent vous écrire depuis la page de votre entreprise ont aussi besoin de ce code.',
    regenerate: 'Nouveau code',
    regenerateTitle: 'Remplacer votre code ?',
    regenerateMessage: 'L’ancien code ne fonctionnera plus. Vos conversations ne changent pas.',
    sound: 'Sons',
    soundDescription: 'À l’envoi et à la réception d’un message.',
    replayTutorial: 'Revoir le tutoriel',
  },
  notifications: {
    channel: 'Messages',
    silentChannel: 'Messages sans son',
  },
  errors: {
    storage:
      'Votre téléphone n’a pas pu enregistrer ce message. Gardez l’application ouverte jusqu’à son envoi.',
    photoNotSaved:
      'Une photo n’a pas pu être enregistrée. Libérez de l’espace ou choisissez-la à nouveau.',
  },
};
