import type { Translation } from '@/i18n/types';

export const account: Translation<'account'> = {
  fields: {
    displayName: 'Nom affiché',
    displayNameHint: 'Un prénom ou un surnom suffit.',
    homeCity: 'Ville de résidence',
    homeCityHint:
      'Sert à afficher les entreprises et les membres autour de vous. Elle figure sur votre profil.',
    chooseCity: 'Choisir une ville',
    removeCity: 'Retirer la ville',
  },
  photo: {
    add: 'Ajouter une photo',
    change: 'Changer de photo',
    remove: 'Retirer la photo',
    uploading: 'Envoi de la photo… {{percent}} %',
  },
  editProfile: { title: 'Modifier le profil', saved: 'Votre profil est enregistré.' },
  changePassword: {
    title: 'Changer de mot de passe',
    subtitle: 'Votre session reste ouverte ici, et vos autres téléphones sont déconnectés.',
    currentPassword: 'Mot de passe actuel',
    saved: 'Votre mot de passe a été modifié.',
  },
  confirmEmail: {
    title: 'Confirmez votre e-mail',
    subtitle: 'Saisissez le code envoyé à {{email}}.',
    submit: 'Confirmer',
    saved: 'Votre adresse e-mail est confirmée.',
  },
  update: {
    title: 'Mettez votre compte à jour',
    message: 'Vous utilisez la connexion Apple. Vérifiez votre adresse e-mail et votre nom.',
    submit: 'Confirmer',
  },
  restored: {
    title: 'Bon retour parmi nous',
    message:
      'Votre compte ne sera pas supprimé. Votre profil, vos entreprises, vos avis et vos favoris sont rétablis.',
  },
  suspended: {
    title: 'Votre compte est suspendu',
    message:
      'La modération a constaté un manquement aux règles de la communauté. Votre profil, vos entreprises et vos avis sont masqués.',
    appeal: 'Les règles, et à qui écrire en cas d’erreur.',
  },
  deletion: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte',
    subtitle: 'Dès la suppression, les autres membres ne peuvent plus vous voir.',
    profile: 'Votre profil, vos favoris et vos abonnements sont retirés',
    listings: 'Vos entreprises et vos avis quittent l’annuaire',
    messages: 'Vos messages et vos publications restent, signés « Utilisateur supprimé »',
    gracePeriod:
      'Vous changez d’avis ? Connectez-vous avant le {{date}} et tout sera rétabli. Ensuite, c’est définitif.',
    submit: 'Supprimer mon compte',
    confirmTitle: 'Supprimer votre compte ?',
    confirmMessage:
      'Toutes vos sessions seront fermées. La suppression sera définitive le {{date}}.',
    confirm: 'Oui, le supprimer',
    cancel: 'Garder mon compte',
  },
};
