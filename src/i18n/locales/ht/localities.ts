import type { Translation } from '@/i18n/types';

export const localities: Translation<'localities'> = {
  title: 'Chwazi yon vil',
  searchLabel: 'Chèche yon vil',
  searchPlaceholder: 'Jakmèl, Brooklyn, Monreyal…',
  shortSearchPlaceholder: 'Jakmèl…',
  promptTitle: 'Nenpòt kote sou latè',
  promptMessage: 'Ekri non an an kreyòl, an franse oswa an angle.',
  emptyTitle: 'Nou pa jwenn kote sa a',
  emptyMessage: 'Tcheke jan ou ekri l, oswa chwazi vil ki pi pre a.',
};
