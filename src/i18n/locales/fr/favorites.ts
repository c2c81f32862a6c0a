import type { Translation } from '@/i18n/types';

export const favorites: Translation<'favorites'> = {
  title: 'Favoris',
  count_one: '{{count}} entreprise, disponible hors ligne',
  count_other: '{{count}} entreprises, disponibles hors ligne',
  save: 'Ajouter {{name}} aux favoris',
  unsave: 'Retirer {{name}} des favoris',
  removed: 'Retiré des favoris',
  emptyTitle: 'Pas encore de favoris',
  emptyMessage: 'Touchez le cœur d’une entreprise pour la retrouver ici, même hors ligne.',
  browse: 'Parcourir l’annuaire',
};
