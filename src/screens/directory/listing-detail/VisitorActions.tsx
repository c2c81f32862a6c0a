import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PopupMenu, type ButtonProps, type MenuAction } from '@/components/ui';
import { useStartDirectChat } from '@/features/chat';
import { useShareAction, type Listing } from '@/features/listings';
import { openReportSheet } from '@/features/reports';
import { useOwnReview } from '@/features/reviews';

import { ButtonRow } from './ButtonRow';

export function VisitorMenu({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const shareAction = useShareAction(listing);
  const reportAction: MenuAction = {
    label: t('actions.report'),
    icon: 'flag-outline',
    onPress: () => openReportSheet({ targetType: 'listing', targetId: listing.id }),
  };
  return <PopupMenu actions={[shareAction, reportAction]} />;
}

export function VisitorFooter({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation('listings');
  const navigation = useNavigation();
  const ownReview = useOwnReview(listing.id);
  const { startChat, isStarting } = useStartDirectChat({
    initialText: t('detail.inquiryOpening', { name: listing.name }),
  });
  const messageButton: ButtonProps = {
    label: t('detail.messageOwner'),
    icon: 'chatbubble',
    loading: isStarting,
    onPress: () => startChat(listing.owner),
  };
  const reviewButton: ButtonProps = {
    label: t(ownReview ? 'detail.editReview' : 'detail.writeReview'),
    icon: 'star-outline',
    onPress: () => navigation.navigate('ReviewForm', { listingId: listing.id }),
  };
  return <ButtonRow buttons={[messageButton, reviewButton]} />;
}
