import type { Translation } from '@/i18n/types';

export const localities: Translation<'localities'> = {
  title: 'Choisir une ville',
  searchLabel: 'Rechercher une ville',
  searchPlaceholder: 'Jacmel, Brooklyn, Montréal…',
  shortSearchPlaceholder: 'Jacmel…',
  promptTitle: 'Partout dans le monde',
  promptMessage: 'Saisissez le nom en créole, en français ou en anglais.',
  emptyTitle: 'Aucun lieu ne porte ce nom',
  emptyMessage: 'Vérifiez l’orthographe ou choisissez la ville la plus proche.',
};
