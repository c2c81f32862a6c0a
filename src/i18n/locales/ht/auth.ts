import type { Translation } from '@/i18n/types';

export const auth: Translation<'auth'> = {
  welcome: {
    title: 'Biznis ayisyen, kèlkeswa kote ou ye',
    subtitle: 'Jwenn yo, evalye yo, epi pale ak kominote ou depi Okap rive Monreyal.',
    signUp: 'Kreye yon kont',
    signIn: 'Konekte ak imèl',
    accountDeleted: 'Kont ou efase. Si ou chanje lide, konekte anvan {{count}} jou pase.',
    sessionExpired:
      'Ou dekonekte. Konekte ankò: sa ou t ap ekri ak mesaj ki poko ale yo toujou la.',
  },
  termsNotice:
    'Si ou kontinye, ou aksepte <terms>Kondisyon yo</terms> ak <privacy>Règleman sou vi prive a</privacy>.',
  fields: {
    email: 'Imèl',
    emailPlaceholder: 'non@egzanp.com',
    password: 'Modpas',
    newPassword: 'Nouvo modpas',
    passwordHint: 'Omwen {{count}} karaktè.',
    code: 'Kòd',
    codeHint: 'Li gen {{count}} chif.',
    codeInvalid: 'Mete {{count}} chif ki nan imèl la.',
  },
  signUp: {
    title: 'Kreye kont ou',
    subtitle: 'Li gratis. Lòt manm yo p ap janm wè adrès imèl ou.',
    submit: 'Kreye kont mwen',
    signIn: 'Mwen gen yon kont deja',
  },
  signIn: {
    title: 'Nou kontan wè ou ankò',
    subtitle: 'Konekte pou ou ka jwenn favori ou yo ak konvèsasyon ou yo.',
    submit: 'Konekte',
    forgotPassword: 'Ou bliye modpas ou?',
    signUp: 'Se premye fwa ou? Kreye yon kont',
  },
  forgotPassword: {
    title: 'Chwazi yon lòt modpas',
    subtitle: 'Mete adrès imèl kont ou a, n ap voye yon kòd ba ou.',
    submit: 'Voye kòd la',
  },
  resetPassword: {
    title: 'Tcheke imèl ou',
    subtitle: 'Si {{email}} gen yon kont, yon kòd deja nan wout. Gade nan spam yo tou.',
    submit: 'Anrejistre epi konekte',
  },
  resendCode: { action: 'Voye yon lòt kòd', done: 'Yon lòt kòd nan wout.' },
  apple: { signingIn: 'N ap konekte ou ak Apple' },
  signOut: {
    action: 'Dekonekte',
    title: 'Ou vle dekonekte?',
    message: 'N ap efase sa ou t ap ekri, mesaj ki poko ale yo ak sa ki te sere sou telefòn sa a.',
  },
};
