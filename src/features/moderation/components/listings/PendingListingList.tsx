import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '@/api';
import { Button, Text } from '@/components/ui';

import { moderationKeys } from '../../api/moderationKeys';
import { useQueueQuery } from '../../hooks/queries';
import { QueueList, type SectionProps } from '../QueueList';
import { SubmissionCard } from './SubmissionCard';

export function PendingListingList({ nextAction }: SectionProps): ReactElement {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const list = useQueueQuery(moderationKeys.listings, (options) =>
    api.get('/moderation/listings', options),
  );

  return (
    <QueueList
      section="listings"
      list={list}
      nextAction={nextAction}
      renderCard={(listing) => (
        <SubmissionCard listing={listing} submittedAt={listing.updatedAt}>
          {listing.description ? (
            <Text color="foregroundSecondary" numberOfLines={2}>
              {listing.description}
            </Text>
          ) : null}
          <Button
            variant="tonal"
            size="compact"
            label={t('preview.open')}
            aria-label={t('preview.openNamed', { name: listing.name })}
            onPress={() => navigation.navigate('ModerationListing', { listingId: listing.id })}
          />
        </SubmissionCard>
      )}
    />
  );
}
