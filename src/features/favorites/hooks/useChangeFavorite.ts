import { useMutation } from '@tanstack/react-query';

import { getErrorMessage, queryClient } from '@/api';
import { showToast } from '@/components/ui';

import {
  applyFavoriteChange,
  FAVORITE_MUTATION_KEY,
  favoritesQueryOptions,
  sendFavoriteChange,
  type FavoriteChange,
} from '../api/favorites';

export function useChangeFavorite(): (change: FavoriteChange) => void {
  const { queryKey } = favoritesQueryOptions;
  const { mutate } = useMutation({
    mutationKey: FAVORITE_MUTATION_KEY,
    mutationFn: sendFavoriteChange,
    // One scope sends the changes in order, so that the last tap wins.
    scope: { id: 'favorites' },
    onSuccess: (_, change) => {
      queryClient.setQueryData(queryKey, (favorites = []) =>
        applyFavoriteChange(favorites, change),
      );
      void queryClient.invalidateQueries({ queryKey });
    },
    onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
  });
  return mutate;
}
