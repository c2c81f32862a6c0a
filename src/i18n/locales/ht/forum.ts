import type { Translation } from '@/i18n/types';

export const forum: Translation<'forum'> = {
  title: 'Fowòm',
  newThread: 'Kòmanse yon diskisyon',
  commentCount_one: '{{count}} kòmantè',
  commentCount_other: '{{count}} kòmantè',
  empty: {
    title: 'Poko gen diskisyon',
    message: 'Poze yon kesyon oswa bay kominote a yon nouvèl.',
  },
  form: {
    screenTitle: 'Nouvo diskisyon',
    title: 'Tit',
    titlePlaceholder: 'Sou kisa ou vle pale?',
    body: 'Detay',
    bodyPlaceholder: 'Ekri an kreyòl, an franse oswa an angle.',
    privacy: 'Tout manm ka li fowòm nan. Pa mete adrès kay ni plan vwayaj ladan l.',
    submit: 'Pibliye',
  },
  thread: {
    title: 'Diskisyon',
    options: 'Opsyon pou diskisyon an',
    gone: 'Diskisyon sa a pa disponib ankò',
    goneMessage: 'Yo efase l oswa yo kache l.',
    deleteTitle: 'Ou vle efase diskisyon sa a?',
    deleteMessage: 'L ap efase nèt, ansanm ak tout kòmantè li yo.',
  },
  comment: {
    label: 'Ekri yon kòmantè',
    options: 'Opsyon pou kòmantè a',
    postedAtEnd: 'Kòmantè ou a pibliye nan fen diskisyon an.',
    posted: 'Kòmantè ou a pibliye.',
    threadAuthor: 'Otè',
    emptyTitle: 'Poko gen kòmantè',
    emptyMessage: 'Ou ka premye moun ki reponn.',
    deleteTitle: 'Ou vle efase kòmantè sa a?',
    deleteMessage: 'L ap efase nèt.',
  },
};
