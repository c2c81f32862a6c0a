import type { Translation } from '@/i18n/types';

export const reports: Translation<'reports'> = {
  titles: {
    user: 'Rapòte manm sa a',
    listing: 'Rapòte biznis sa a',
    review: 'Rapòte evalyasyon sa a',
    message: 'Rapòte mesaj sa a',
    thread: 'Rapòte diskisyon sa a',
    comment: 'Rapòte kòmantè sa a',
  },
  reasonLabel: 'Ki pwoblèm ki genyen?',
  reasonRequired: 'Chwazi yon rezon.',
  reasons: {
    spam: 'Spam oswa eskwokri',
    harassment: 'Asèlman oswa menas',
    false_info: 'Fo enfòmasyon',
    other: 'Yon lòt bagay',
  },
  noteLabel: 'Detay',
  notePlaceholder: 'Kisa moderatè a dwe konnen?',
  privacy: {
    other: 'Se moderatè yo sèlman ki wè rapò ou a. Moun nan p ap konnen kiyès ki voye l.',
    message:
      'Moderatè yo ap wè mesaj sa a, yo p ap wè rès konvèsasyon an. Moun ki voye l la p ap konnen kiyès ki rapòte l.',
    user: 'Manm sa a p ap konnen kiyès ki rapòte l. Si konvèsasyon nou an pa disponib, moderatè yo ap wè dènye mesaj li te voye ba ou yo tou.',
  },
  submit: 'Voye rapò a',
  submitted: 'Mèsi. Yon moderatè pral egzamine rapò ou a.',
  discardTitle: 'Ou vle abandone rapò sa a?',
};
