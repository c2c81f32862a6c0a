import type { Translation } from '@/i18n/types';

export const verification: Translation<'verification'> = {
  title: 'Verifikasyon',
  introTitle: 'Montre se biznis pa w',
  introMessage: 'Yon moderatè ap tcheke yon dokiman, epi paj biznis ou ap gen badj Verifye a.',
  privacy: 'Se moderatè yo sèlman ki wè dokiman sa a. Nou efase l apre desizyon yo.',
  proof: {
    label: 'Prèv ki montre se pou ou',
    hint: 'Yon lisans, yon patant, yon papye taks oswa yon bòdwo ki gen non biznis la.',
    required: 'Ajoute yon foto oswa yon fichye dokiman ou a.',
    addPhoto: 'Ajoute yon foto',
    addPhotoHint: 'Ak kamera a oswa nan foto ou yo',
    addFile: 'Chwazi yon fichye',
    addFileHint: 'Yon PDF oswa yon imaj',
    photo: 'Foto dokiman an',
    tooLarge: 'Fichye sa a twò gwo. Chwazi youn ki pi piti pase {{limit}} MB, oswa pran yon foto.',
    unreadable: 'Nou pa ka louvri fichye sa a. Chwazi yon PDF oswa yon imaj.',
  },
  note: 'Ti mo pou moderatè a',
  submit: 'Mande verifikasyon',
  rejected: 'Yo pa t apwouve dènye demann ou a.',
  pendingTitle: 'Y ap egzamine demann ou a',
  pendingMessage: 'Ou te voye l {{date}}. N ap voye desizyon moderatè a ba ou pa imèl.',
  approvedTitle: 'Biznis ou verifye',
  approvedMessage: 'Manm yo wè badj Verifye a sou paj biznis ou.',
};
