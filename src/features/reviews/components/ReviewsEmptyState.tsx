import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { EmptyState } from '@/components/ui';
import { shareListing, type Listing } from '@/features/listings';

export function ReviewsEmptyState({ listing }: { listing: Listing | undefined }): ReactElement {
  const { t } = useTranslation(['reviews', 'common']);
  const { id: userId } = useCurrentUser();
  const shareAction =
    listing?.ownerId === userId
      ? { label: t('common:actions.share'), onPress: () => shareListing(listing) }
      : undefined;

  return (
    <EmptyState
      compact
      icon="star-outline"
      title={t('empty.title')}
      message={t(shareAction ? 'empty.owner' : 'empty.member')}
      secondaryAction={shareAction}
    />
  );
}
