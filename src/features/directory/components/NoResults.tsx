import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { EmptyState, useAnnouncement } from '@/components/ui';
import { NEARBY_RADIUS_KM, stopNearMe, useDistanceFormatter } from '@/features/near-me';

import type { SearchCriteria } from '../api/listingRequests';
import { countFilters } from '../filters';
import { clearSearchAndFilters } from '../store/directoryStore';

export function NoResults({ criteria }: { criteria: SearchCriteria }): ReactElement {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const formatDistance = useDistanceFormatter();

  const isNarrowed = criteria.text !== '' || countFilters(criteria.filters) > 0;
  const clearAction = isNarrowed
    ? { label: t('filters.clear'), onPress: clearSearchAndFilters }
    : undefined;
  const widenAction = criteria.position
    ? { label: t('empty.searchEverywhere'), onPress: stopNearMe }
    : undefined;
  const addAction = {
    label: t('empty.addListing'),
    onPress: () => navigation.navigate('ListingEditor'),
  };

  if (!isOnline) {
    return (
      <AnnouncedEmptyState
        icon="cloud-offline-outline"
        tone="highlight"
        title={t('empty.offlineTitle')}
        message={t('empty.offlineMessage')}
        action={widenAction}
        secondaryAction={clearAction}
      />
    );
  }
  if (criteria.position) {
    const distance = formatDistance(NEARBY_RADIUS_KM);
    return (
      <AnnouncedEmptyState
        icon="navigate-outline"
        title={t(isNarrowed ? 'empty.nearbyMatchTitle' : 'empty.nearbyTitle', { distance })}
        message={isNarrowed ? undefined : t('empty.nearbyMessage')}
        action={widenAction}
        secondaryAction={clearAction ?? addAction}
      />
    );
  }
  return (
    <AnnouncedEmptyState
      icon="storefront-outline"
      title={t('empty.title')}
      action={addAction}
      secondaryAction={clearAction}
    />
  );
}

// The focus stays in the search field, so a screen reader would not notice the change.
function AnnouncedEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(props.title);
  return <EmptyState {...props} />;
}
