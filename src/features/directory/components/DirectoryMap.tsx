import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner, EmptyState, OfflineBanner, QueryFallback } from '@/components/ui';
import { getPinAppearance } from '@/features/listings';
import { ClusteredMap, MapProgress } from '@/features/map';
import { NearMeNotice, stopNearMe } from '@/features/near-me';
import { radii, spacing } from '@/theme';

import type { SearchCriteria } from '../api/listingRequests';
import { countFilters } from '../filters';
import { useBackButton } from '../hooks/useBackButton';
import { useMapPins } from '../hooks/useMapPins';
import { useSearchCriteria } from '../hooks/useSearchCriteria';
import { clearSearchAndFilters } from '../store/directoryStore';
import { ActiveFilters } from './ActiveFilters';
import { MapPreview } from './MapPreview';

/** Leaves Mapbox's wordmark and attribution button uncovered. */
const ATTRIBUTION_HEIGHT = 40;

export function DirectoryMap({ onShowList }: { onShowList: () => void }): ReactElement {
  const { t } = useTranslation(['directory', 'listings', 'map', 'common']);
  const criteria = useSearchCriteria().settled;
  const { items, clusters, focusPoints, query, setViewport } = useMapPins(criteria);
  const [pressedIds, setPressedIds] = useState<number[]>([]);
  const selectedIds = pressedIds.filter((id) => items.some((pin) => pin.id === id));
  useBackButton(selectedIds.length > 0 ? () => setPressedIds([]) : onShowList);

  function renderFailure(retry: () => void): ReactElement {
    return (
      <ScrollView contentContainerStyle={styles.fallback}>
        <EmptyState
          icon="map-outline"
          title={t('map:failureTitle')}
          message={t('map.failureMessage')}
          action={{ label: t('map.backToList'), onPress: onShowList }}
          secondaryAction={{ label: t('common:actions.retry'), onPress: retry }}
        />
      </ScrollView>
    );
  }

  return (
    <View style={styles.frame}>
      {query.data ? (
        <ClusteredMap
          pins={items}
          groups={clusters}
          focusPoints={focusPoints}
          describePin={({ category }) => ({
            ...getPinAppearance(category),
            label: t('map.pin', { category: t(`listings:categories.${category}`) }),
          })}
          selectedIds={selectedIds}
          onSelect={setPressedIds}
          onViewportChange={setViewport}
          renderFailure={renderFailure}
        >
          <View style={styles.panel}>
            {selectedIds.length > 0 ? (
              <MapPreview listingIds={selectedIds} onClose={() => setPressedIds([])} />
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                style={styles.notices}
                contentContainerStyle={styles.noticeStack}
              >
                <OfflineBanner />
                <NearMeNotice />
                {focusPoints.length === 0 && !query.isPlaceholderData && (
                  <NoPinsBanner criteria={criteria} />
                )}
                <ActiveFilters />
              </ScrollView>
            )}
          </View>
        </ClusteredMap>
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryFallback query={query} skeleton={<MapProgress />} />
        </ScrollView>
      )}
    </View>
  );
}

function NoPinsBanner({ criteria }: { criteria: SearchCriteria }): ReactElement {
  const { t } = useTranslation('directory');
  const isNarrowed = criteria.text !== '' || countFilters(criteria.filters) > 0;
  const clearAction = isNarrowed
    ? { label: t('filters.clear'), onPress: clearSearchAndFilters }
    : undefined;
  const widenAction = { label: t('empty.searchEverywhere'), onPress: stopNearMe };
  return (
    <Banner
      icon="search"
      message={t('map.empty')}
      action={criteria.position ? widenAction : clearAction}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  panel: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    bottom: ATTRIBUTION_HEIGHT,
    left: spacing.lg,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  fallback: { flexGrow: 1, paddingHorizontal: spacing.lg },
  notices: { flexGrow: 0 },
  noticeStack: { gap: spacing.sm },
});
