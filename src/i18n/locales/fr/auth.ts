import type { Translation } from '@/i18n/types';

export const auth: Translation<'auth'> = {
  welcome: {
    title: 'Les entreprises haïtiennes, partout',
    subtitle:
      'Trouvez-les, donnez votre avis et échangez avec votre communauté, du Cap à Montréal.',
    signUp: 'Créer un compte',
    signIn: 'Se connecter par e-mail',
    accountDeleted:
      'Votre compte est supprimé. Si vous changez d’avis, connectez-vous dans les {{count}} jours.',
    sessionExpired:
      'Votre session a pris fin. Reconnectez-vous : vos brouillons et vos messages non envoyés sont conservés.',
  },
  termsNotice:
    'En continuant, vous acceptez les <terms>Conditions</terms> et la <privacy>Politique de confidentialité</privacy>.',
  fields: {
    email: 'E-mail',
    emailPlaceholder: 'nom@exemple.com',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordHint: 'Au moins {{count}} caractères.',
    code: 'Code',
    codeHint: 'Il comporte {{count}} chiffres.',
    codeInvalid: 'Saisissez les {{count}} chiffres reçus par e-mail.',
  },
  signUp: {
    title: 'Créez votre compte',
    subtitle: 'C’est gratuit. Les autres membres ne voient jamais votre adresse e-mail.',
    submit: 'Créer mon compte',
    signIn: 'J’ai déjà un compte',
  },
  signIn: {
    title: 'Bon retour parmi nous',
    subtitle: 'Connectez-vous pour retrouver vos favoris et vos conversations.',
    submit: 'Se connecter',
    forgotPassword: 'Mot de passe oublié ?',
    signUp: 'Première visite ? Créer un compte',
  },
  forgotPassword: {
    title: 'Mot de passe oublié',
    subtitle: 'Saisissez l’adresse e-mail de votre compte : nous vous enverrons un code.',
    submit: 'Envoyer le code',
  },
  resetPassword: {
    title: 'Consultez vos e-mails',
    subtitle:
      'Si un compte existe pour {{email}}, un code vient d’être envoyé. Pensez à vérifier les indésirables.',
    submit: 'Enregistrer et se connecter',
  },
  resendCode: { action: 'Envoyer un nouveau code', done: 'Un nouveau code a été envoyé.' },
  apple: { signingIn: 'Connexion avec Apple' },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message:
      'Vos brouillons, vos messages non envoyés et vos copies hors ligne seront effacés de ce téléphone.',
  },
};
