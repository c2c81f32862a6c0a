import type { Translation } from '@/i18n/types';

export const moderation: Translation<'moderation'> = {
  title: 'Lis moderasyon',
  sectionsLabel: 'Lis yo',
  sections: {
    reports: 'Rapò',
    listings: 'Biznis',
    verificationRequests: 'Verifikasyon',
    actions: 'Desizyon',
    hiddenItems: 'Kache',
    suspendedUsers: 'Sispann',
  },
  sectionWithCount: '{{name}} · {{itemCount}}',
  captionPair: '{{first}} · {{second}}',
  excerpt: '{{excerpt}}…',
  targets: {
    user: 'Pwofil',
    listing: 'Biznis',
    review: 'Evalyasyon',
    message: 'Mesaj',
    thread: 'Diskisyon',
    comment: 'Kòmantè',
  },
  actions: {
    approve: 'Apwouve',
    reject: 'Refize',
    dismiss: 'Klase',
    hide: 'Kache',
    suspend: 'Sispann',
    restore: 'Remete',
    unsuspend: 'Reyaktive',
    readAll: 'Li tout',
    refresh: 'Tcheke ankò',
  },
  outcomes: {
    approve_listing: 'Biznis la apwouve',
    reject_listing: 'Biznis la refize',
    approve_verification: 'Biznis la verifye',
    reject_verification: 'Verifikasyon an refize',
    dismiss: 'Rapò yo klase',
    hide: 'Kontni an kache',
    restore: 'Kontni an parèt ankò',
    suspend: 'Kont lan sispann',
    unsuspend: 'Sispansyon an leve',
  },
  reports: {
    order: 'Sa ki pi ijan yo anvan',
    count_one: '{{count}} rapò',
    count_other: '{{count}} rapò',
    autoHidden: 'Kache annatandan',
    editedVersion: 'Apre yon modifikasyon',
    note: '“{{note}}”',
    messageCaption: 'Mesaj li resevwa {{time}}',
    openPhoto: 'Louvri foto {{number}} yo rapòte a',
  },
  accountAge: {
    new: 'Kont tou nèf',
    days_one: 'manm depi {{count}} jou',
    days_other: 'manm depi {{count}} jou',
    months_one: 'manm depi {{count}} mwa',
    months_other: 'manm depi {{count}} mwa',
    years_one: 'manm depi {{count}} ane',
    years_other: 'manm depi {{count}} ane',
  },
  reporter: {
    title: 'Se {{name}} ki rapòte l',
    selectReports: 'Chwazi tout sa li rapòte',
    openProfile: 'Wè pwofil la',
    suspend: 'Sispann li pou fo rapò',
  },
  selection: {
    selectAll: 'Chwazi tout',
    clear: 'Pa chwazi anyen',
    item: 'Chwazi: {{target}}, {{name}}',
    dismiss_one: 'Klase {{count}} ka',
    dismiss_other: 'Klase {{count}} ka',
    confirmTitle_one: 'Ou vle klase {{count}} ka?',
    confirmTitle_other: 'Ou vle klase {{count}} ka?',
    confirmMessage:
      'Tout sa rapò sa yo te kache ap parèt ankò. Lòt rapò p ap ka kache yo toutotan yo pa modifye.',
    dismissed_one: '{{count}} ka klase',
    dismissed_other: '{{count}} ka klase',
  },
  suspension: {
    title: 'Ou vle sispann {{name}}?',
    message:
      'Li p ap ka pibliye ni voye mesaj ankò. Pwofil li, biznis li ak evalyasyon li yo ap kache. Ou ka defèt sa nan Istorik.',
  },
  preview: {
    title: 'Apèsi biznis la',
    open: 'Egzamine',
    openNamed: 'Egzamine {{name}}',
    notice: 'Li poko piblik. Tcheke si se yon vrè biznis, ki pou Ayisyen oswa k ap sèvi Ayisyen.',
  },
  verification: {
    openImage: 'Louvri dokiman prèv la',
    openPdf: 'Louvri prèv la (PDF)',
    pdfFailed: 'Nou pa ka louvri PDF la. Tcheke koneksyon ou, epi gade si telefòn nan ka li PDF.',
    confirmTitle: 'Ou vle verifye {{name}}?',
    confirmMessage: 'Biznis la ap gen badj Verifye a, epi dokiman an ap efase.',
  },
  rejection: {
    titles: {
      listing: 'Refize biznis sa a',
      verification: 'Refize demann sa a',
    },
    reason: 'Rezon',
    hint: 'Mèt biznis la ap li sa. Di l sa pou l korije.',
    submit: 'Refize epi avèti mèt la',
    incomplete: {
      label: 'Manke detay',
      text: 'Tanpri di sa ou ofri epi mete yon fason pou moun kontakte ou.',
    },
    unaffiliated: {
      label: 'Pa gen lyen ak Ayiti',
      text: 'Tanpri esplike kijan biznis sa a se pou Ayisyen oswa kijan li sèvi Ayisyen.',
    },
    duplicate: {
      label: 'Li la deja',
      text: 'Biznis sa a nan anyè a deja.',
    },
    unreadable: {
      label: 'Pa lizib',
      text: 'Nou pa t ka li dokiman an. Tanpri voye yon kopi ki pi klè.',
    },
    mismatch: {
      label: 'Se pa menm non',
      text: 'Non ki sou dokiman an pa menm ak non biznis la.',
    },
    expired: {
      label: 'Ekspire',
      text: 'Dokiman an ekspire. Tanpri voye youn ki ajou.',
    },
  },
  history: {
    title: 'Istorik',
    byline: 'Desizyon {{name}} · {{time}}',
    suspendedSince: 'Depi {{date}}',
    photosOnly: 'Foto san tèks',
    hiddenProfile: 'Li pa parèt nan rechèch ni pami manm aktif yo',
  },
  empty: {
    reports: {
      title: 'Pa gen rapò',
      message: 'Lè manm yo rapòte yon bagay, l ap parèt la a.',
    },
    listings: {
      title: 'Pa gen biznis pou egzamine',
      message: 'Nouvo biznis ak sa ki chanje non ap tann ou apwouve yo la a.',
    },
    verificationRequests: {
      title: 'Pa gen dokiman pou tcheke',
      message: 'Mèt biznis ki mande badj Verifye a ap parèt la a.',
    },
    actions: {
      title: 'Poko gen desizyon',
      message: 'Tout desizyon moderatè yo ap ekri la a.',
    },
    hiddenItems: {
      title: 'Pa gen anyen ki kache',
      message: 'Se la a ou ka remete sa moderatè yo kache.',
    },
    suspendedUsers: {
      title: 'Pa gen kont ki sispann',
      message: 'Se la a ou ka leve yon sispansyon.',
    },
  },
};
