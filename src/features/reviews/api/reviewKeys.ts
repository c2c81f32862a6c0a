import type { QueryKey } from '@tanstack/react-query';

export const reviewKeys = {
  all: ['reviews'],
  own: ['reviews', 'own'],
  list: (listingId: number): QueryKey => ['reviews', 'list', listingId],
  summary: (listingId: number): QueryKey => ['reviews', 'summary', listingId],
};
