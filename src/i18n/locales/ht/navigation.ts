import type { Translation } from '@/i18n/types';

export const navigation: Translation<'navigation'> = {
  tabs: { Directory: 'Anyè', Community: 'Kominote', Messages: 'Mesaj', Profile: 'Pwofil' },
  tabWithUnread_one: '{{label}}, {{count}} ou poko li',
  tabWithUnread_other: '{{label}}, {{count}} ou poko li',
  add: {
    label: 'Ajoute',
    title: 'Kisa ou vle ajoute?',
    listing: 'Ajoute biznis ou',
    listingDescription: 'Fè kominote a jwenn ou',
    thread: 'Kòmanse yon diskisyon',
    threadDescription: 'Poze yon kesyon oswa bay yon nouvèl nan fowòm nan',
    group: 'Kreye yon gwoup',
    groupDescription: 'Pale sou yon katye, yon metye oswa yon bagay ou renmen',
  },
};
