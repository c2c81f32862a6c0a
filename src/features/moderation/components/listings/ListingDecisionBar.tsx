import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, hasErrorCode } from '@/api';
import type { Listing } from '@/features/listings';

import { moderationKeys } from '../../api/moderationKeys';
import { useDecision } from '../../hooks/useDecision';
import { ApprovalControls } from './ApprovalControls';

interface ListingDecisionBarProps {
  listing: Listing;
  onDecided: () => void;
  /** Called when the owner has edited the listing since `listing` was loaded. */
  onOutdated: () => void;
}

export function ListingDecisionBar({
  listing: { id, version },
  onDecided,
  onOutdated,
}: ListingDecisionBarProps): ReactElement {
  const { t } = useTranslation('moderation');
  const item = {
    listKey: moderationKeys.listings,
    itemId: id,
    onRemoved: onDecided,
    onFailure: (error: Error): void => {
      if (hasErrorCode(error, 'listing_changed')) onOutdated();
    },
  };

  const approval = useDecision({
    ...item,
    sendRequest: () =>
      api.post('/moderation/listings/{id}/approve', { path: { id }, body: { version } }),
    successMessage: t('outcomes.approve_listing'),
  });
  const rejection = useDecision({
    ...item,
    sendRequest: (reason: string) =>
      api.post('/moderation/listings/{id}/reject', { path: { id }, body: { version, reason } }),
    successMessage: t('outcomes.reject_listing'),
  });

  return (
    <ApprovalControls subject="listing" size="regular" approval={approval} rejection={rejection} />
  );
}
