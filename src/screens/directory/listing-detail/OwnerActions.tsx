import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui';
import { OwnListingMenu } from '@/features/listing-editor';
import type { Listing } from '@/features/listings';
import { canRequestVerification } from '@/features/verification';

import { ButtonRow } from './ButtonRow';

export function OwnerMenu({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  // The user may have left during a slow request.
  return (
    <OwnListingMenu
      listing={listing}
      onDeleted={() => navigation.isFocused() && navigation.goBack()}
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
