import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ListingSummary } from '@/features/listings';

import {
  applyFavoriteChange,
  FAVORITE_MUTATION_KEY,
  favoritesQueryOptions,
  type FavoriteChange,
} from '../api/favorites';

interface Favorites {
  favorites: ListingSummary[];
  query: UseQueryResult<ListingSummary[]>;
}

/** The saved listings with the pending changes applied. A change that fails simply drops out. */
export function useFavorites(): Favorites {
  const query = useQuery(favoritesQueryOptions);
  const pendingChanges = useMutationState({
    filters: { mutationKey: FAVORITE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as FavoriteChange,
  });
  const favorites = useMemo(
    () => pendingChanges.reduce(applyFavoriteChange, query.data ?? []),
    [pendingChanges, query.data],
  );
  return { favorites, query };
}
