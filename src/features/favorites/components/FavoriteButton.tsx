import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '@/components/ui';
import type { ListingSummary } from '@/features/listings';

import { useChangeFavorite } from '../hooks/useChangeFavorite';
import { useFavorites } from '../hooks/useFavorites';

interface FavoriteButtonProps {
  listing: ListingSummary;
  variant?: 'outlined' | 'plain';
  /** For a list from which unsaving removes the listing. */
  offersUndo?: boolean;
}

export function FavoriteButton({
  listing,
  variant,
  offersUndo = false,
}: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation(['favorites', 'common']);
  const changeFavorite = useChangeFavorite();
  const isSaved = useFavorites().favorites.some(({ id }) => id === listing.id);

  function toggleFavorite(): void {
    changeFavorite({ listing, isSaved: !isSaved });
    if (isSaved && offersUndo) {
      showToast({
        message: t('removed'),
        action: {
          label: t('common:actions.undo'),
          onPress: () => changeFavorite({ listing, isSaved: true }),
        },
      });
    }
  }

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'favorite' : 'foreground'}
      label={t(isSaved ? 'unsave' : 'save', { name: listing.name })}
      selected={isSaved}
      onPress={toggleFavorite}
    />
  );
}
