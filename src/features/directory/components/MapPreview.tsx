import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage, getLoadError, useCursorQuery } from '@/api';
import { Banner, Card, Divider, IconButton, RowSkeletons, useAnnouncement } from '@/components/ui';
import { FavoriteButton } from '@/features/favorites';
import { findCachedSummary, listingKeys, ListingRow } from '@/features/listings';
import { calculateDistanceKm, useDistanceFormatter, useDistanceOrigin } from '@/features/near-me';
import { spacing, useTheme } from '@/theme';

import { fetchListingsById } from '../api/listingRequests';

interface MapPreviewProps {
  /** One pin, or several at the same position. */
  listingIds: number[];
  onClose: () => void;
}

export function MapPreview({ listingIds, onClose }: MapPreviewProps): ReactElement {
  const { t } = useTranslation(['common', 'listings']);
  const { shadows } = useTheme();
  const { position } = useDistanceOrigin();
  const formatDistance = useDistanceFormatter();
  const { items, query } = useCursorQuery({
    queryKey: [...listingKeys.lists, listingIds],
    fetchPage: ({ signal }) => fetchListingsById(listingIds, signal),
  });
  const listings = query.data ? items : listingIds.flatMap((id) => findCachedSummary(id) ?? []);
  const loadError = getLoadError(query);
  useAnnouncement(listings.map(({ name }) => name).join(', '));

  function renderFallback(): ReactElement {
    if (query.data) return <Banner message={t('listings:detail.goneTitle')} />;
    if (!loadError) return <RowSkeletons count={1} />;
    return (
      <Banner
        tone="error"
        message={getErrorMessage(loadError)}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }

  return (
    <>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} style={shadows.card} />
      <Card padded={false} style={[styles.card, shadows.raised]}>
        <ScrollView alwaysBounceVertical={false}>
          {listings.length === 0 && <View style={styles.fallback}>{renderFallback()}</View>}
          {listings.map((listing, index) => (
            <Fragment key={listing.id}>
              {index > 0 && <Divider />}
              <ListingRow
                listing={listing}
                distance={
                  position ? formatDistance(calculateDistanceKm(position, listing)) : undefined
                }
                trailing={<FavoriteButton variant="plain" listing={listing} />}
              />
            </Fragment>
          ))}
        </ScrollView>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, maxHeight: 280 },
  fallback: { padding: spacing.md },
});
