import type { Translation } from '@/i18n/types';

export const account: Translation<'account'> = {
  fields: {
    displayName: 'Non ou',
    displayNameHint: 'Yon prenon oswa yon ti non jwèt sifi.',
    homeCity: 'Vil kote ou rete',
    homeCityHint: 'Nou sèvi avè l pou montre biznis ak manm ki bò kote ou. Li parèt sou pwofil ou.',
    chooseCity: 'Chwazi yon vil',
    removeCity: 'Retire vil la',
  },
  photo: {
    add: 'Ajoute yon foto',
    change: 'Chanje foto a',
    remove: 'Retire foto a',
    uploading: 'N ap voye foto a… {{percent}}%',
  },
  editProfile: { title: 'Modifye pwofil', saved: 'Pwofil ou anrejistre.' },
  changePassword: {
    title: 'Chanje modpas',
    subtitle: 'W ap rete konekte isit la, men lòt telefòn ou yo ap dekonekte.',
    currentPassword: 'Modpas ou genyen kounye a',
    saved: 'Modpas ou chanje.',
  },
  confirmEmail: {
    title: 'Konfime imèl ou',
    subtitle: 'Nou voye yon kòd nan {{email}}. Mete l isit la.',
    submit: 'Konfime',
    saved: 'Adrès imèl ou konfime.',
  },
  update: {
    title: 'Mete kont ou ajou',
    message: 'Ou konekte ak Apple. Verifye si imèl ou ak non ou kòrèk.',
    submit: 'Konfime',
  },
  restored: {
    title: 'Nou kontan wè ou ankò',
    message: 'Kont ou p ap efase ankò. Pwofil ou, biznis ou, evalyasyon ou ak favori ou yo tounen.',
  },
  suspended: {
    title: 'Yo sispann kont ou',
    message:
      'Yon moderatè wè kont lan pa respekte règ kominote a. Pwofil ou, biznis ou ak evalyasyon ou yo kache.',
    appeal: 'Li règ yo, epi wè ki moun pou ekri si se yon erè.',
  },
  deletion: {
    action: 'Efase kont lan',
    title: 'Efase kont ou',
    subtitle: 'Lòt manm yo ap sispann wè ou touswit.',
    profile: 'N ap retire pwofil ou, favori ou ak moun w ap swiv yo',
    listings: 'Biznis ou ak evalyasyon ou yo ap soti nan anyè a',
    messages: 'Mesaj ou ak sa ou ekri nan fowòm nan ap rete, sou non “Itilizatè efase”',
    gracePeriod:
      'Ou chanje lide? Konekte anvan {{date}} epi tout bagay ap tounen. Apre sa, li fini nèt.',
    submit: 'Efase kont mwen',
    confirmTitle: 'Ou vle efase kont ou?',
    confirmMessage: 'W ap dekonekte toupatou. L ap efase nèt nan dat {{date}}.',
    confirm: 'Wi, efase l',
    cancel: 'Kenbe kont mwen',
  },
};
