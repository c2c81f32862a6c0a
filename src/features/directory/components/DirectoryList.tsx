import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api';
import { PagedList, QueryFallback, Text } from '@/components/ui';
import { FavoriteButton } from '@/features/favorites';
import { ListingCard, ListingCardSkeletons, type ListingSummary } from '@/features/listings';
import { calculateDistanceKm, useDistanceFormatter } from '@/features/near-me';
import { spacing, useTheme } from '@/theme';

import { useDirectoryResults } from '../hooks/useDirectoryResults';
import { NoResults } from './NoResults';
import { ResultsHeader } from './ResultsHeader';

export function DirectoryList(): ReactElement {
  const results = useDirectoryResults();
  const { criteria, query, listings, isFromServer, isAwaitingServer, hasCachedListings } = results;
  const { position } = criteria;
  const isOnline = useIsOnline();
  const formatDistance = useDistanceFormatter();
  const listRef = useRef<FlashListRef<ListingSummary>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  const renderCard = useCallback(
    ({ item }: ListRenderItemInfo<ListingSummary>) => (
      <DirectoryCard
        listing={item}
        distance={position ? formatDistance(calculateDistanceKm(position, item)) : undefined}
      />
    ),
    [position, formatDistance],
  );

  const skeleton = <ListingCardSkeletons />;
  const empty = <NoResults criteria={criteria} />;
  const fallback = isAwaitingServer ? (
    skeleton
  ) : (
    <QueryFallback query={query} skeleton={skeleton} />
  );
  // The cache's results have no further pages, and only offline does their absence mean no match.
  const cachedResultProps = {
    onEndReached: null,
    ListEmptyComponent: !isOnline && hasCachedListings ? empty : fallback,
    ListFooterComponent: isAwaitingServer && listings.length > 0 ? <SearchProgress /> : null,
  };

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={listings}
      renderItem={renderCard}
      keyExtractor={getListingKey}
      gap={spacing.lg}
      skeleton={skeleton}
      empty={empty}
      ListHeaderComponent={<ResultsHeader results={results} />}
      {...(!isFromServer && cachedResultProps)}
    />
  );
}

function getListingKey({ id }: ListingSummary): string {
  return String(id);
}

const DirectoryCard = memo(function DirectoryCard(props: {
  listing: ListingSummary;
  distance?: string;
}): ReactElement {
  return <ListingCard {...props} action={<FavoriteButton listing={props.listing} />} />;
});

function SearchProgress(): ReactElement {
  const { t } = useTranslation('directory');
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="caption" color="foregroundSecondary" align="center">
        {t('searching')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm, padding: spacing.xl } });
