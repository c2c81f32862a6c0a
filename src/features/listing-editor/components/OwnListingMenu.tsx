import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PopupMenu, type MenuAction } from '@/components/ui';
import { useShareAction, type Listing } from '@/features/listings';

import { confirmListingDeletion } from '../confirmListingDeletion';

interface OwnListingMenuProps {
  listing: Listing;
  onDeleted?: () => void;
}

export function OwnListingMenu({ listing, onDeleted }: OwnListingMenuProps): ReactElement {
  const { t } = useTranslation(['listingEditor', 'common']);
  const shareAction = useShareAction(listing);
  const deleteAction: MenuAction = {
    label: t('common:actions.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => void confirmListingDeletion(listing, onDeleted),
  };

  return (
    <PopupMenu
      label={t('myListings.options', { name: listing.name })}
      actions={listing.status === 'active' ? [shareAction, deleteAction] : [deleteAction]}
    />
  );
}
