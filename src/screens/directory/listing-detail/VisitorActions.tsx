import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PopupMenu, type ButtonProps } from '@/components/ui';
import type { Listing } from '@/features/listings';

import { ButtonRow } from './ButtonRow';
import { useShareAction } from './useShareAction';

export function VisitorMenu({ listing }: { listing: Listing }): ReactElement {
  const shareAction = useShareAction(listing);
  return <PopupMenu actions={[shareAction]} />;
}

export function VisitorFooter({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const reviewButton: ButtonProps = {
    label: t('detail.writeReview'),
    icon: 'star-outline',
    onPress: () => navigation.navigate('ReviewForm', { listingId: listing.id }),
  };
  return <ButtonRow buttons={[reviewButton]} />;
}
