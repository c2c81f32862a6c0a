import type { Translation } from '@/i18n/types';

export const favorites: Translation<'favorites'> = {
  title: 'Favori',
  count_one: '{{count}} biznis, disponib san entènèt',
  count_other: '{{count}} biznis, disponib san entènèt',
  save: 'Mete {{name}} nan favori',
  unsave: 'Retire {{name}} nan favori',
  removed: 'Ou retire l nan favori',
  emptyTitle: 'Ou poko gen favori',
  emptyMessage: 'Peze kè ki sou yon biznis pou jwenn li isit la, menm san entènèt.',
  browse: 'Gade anyè a',
};
