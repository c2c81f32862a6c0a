import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api';
import { Banner, Text, useAnnouncement } from '@/components/ui';
import { StaleDataBanner } from '@/features/listings';
import { NearMeNotice } from '@/features/near-me';
import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

import type { DirectoryResults } from '../hooks/useDirectoryResults';
import { ActiveFilters } from './ActiveFilters';

function useResultsTitle({
  criteria,
  query,
  listings,
  isFromServer,
  isAwaitingServer,
}: DirectoryResults): string | undefined {
  const { t } = useTranslation('nearMe');
  const { homeCity, homeCountry } = useCurrentUser();
  const { formatPlace } = useFormatters();
  if (listings.length === 0) return undefined;
  if (criteria.position) {
    const nearbyCount = isFromServer ? query.data?.pages[0]?.nearbyCount : undefined;
    return isAwaitingServer
      ? t('label')
      : t('resultCount', { count: nearbyCount ?? listings.length });
  }
  const isSortedFromHome = isFromServer && criteria.homeLocalityId !== null;
  return isSortedFromHome && homeCity
    ? t('closestToHome', { city: formatPlace(homeCity, homeCountry) })
    : undefined;
}

export function ResultsHeader({ results }: { results: DirectoryResults }): ReactElement {
  const { t } = useTranslation('directory');
  const { query, listings, correctedQuery, isAwaitingServer } = results;
  const title = useResultsTitle(results);
  const correction = correctedQuery ? t('correctedSearch', { text: correctedQuery }) : undefined;
  useAnnouncement(correction ?? title);

  return (
    <View style={styles.header}>
      {listings.length > 0 && !isAwaitingServer && <StaleDataBanner query={query} />}
      <NearMeNotice />
      <ActiveFilters />
      {correction ? <Banner icon="sparkles-outline" message={correction} /> : null}
      {title ? (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      ) : null}
      {/* The gap before this view separates a header that has content from the first card. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
