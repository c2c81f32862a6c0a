import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PopupMenu, type ButtonProps, type MenuAction } from '@/components/ui';
import { useDeleteListing } from '@/features/listing-editor';
import type { Listing } from '@/features/listings';
import { canRequestVerification } from '@/features/verification';

import { ButtonRow } from './ButtonRow';
import { useShareAction } from './useShareAction';

export function OwnerMenu({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareAction = useShareAction(listing);
  const { confirmDeletion } = useDeleteListing(listing, navigation.goBack);
  const deleteAction: MenuAction = {
    label: t('actions.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: confirmDeletion,
  };
  return (
    <PopupMenu
      actions={listing.status === 'active' ? [shareAction, deleteAction] : [deleteAction]}
    />
  );
}

export function OwnerFooter({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const params = { listingId: listing.id };
  const editButton: ButtonProps = {
    label: t('detail.edit'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('ListingEditor', params),
  };
  const verifyButton: ButtonProps = {
    label: t('detail.requestVerification'),
    icon: 'shield-checkmark-outline',
    onPress: () => navigation.navigate('VerificationRequest', params),
  };
  return (
    <ButtonRow
      buttons={canRequestVerification(listing) ? [editButton, verifyButton] : [editButton]}
    />
  );
}
