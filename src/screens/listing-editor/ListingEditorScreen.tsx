import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryFallback, ScrollScreen, Skeleton, SkeletonGroup, StackHeader } from '@/components/ui';
import { ListingEditor } from '@/features/listing-editor';
import { useListing } from '@/features/listings';
import type { ScreenProps } from '@/lib/routes';
import { radii, sizes, spacing } from '@/theme';

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const listingId = route.params?.listingId;
  return listingId === undefined ? (
    <ListingEditor />
  ) : (
    <ExistingListingEditor listingId={listingId} />
  );
}

function ExistingListingEditor({ listingId }: { listingId: number }): ReactElement {
  const { t } = useTranslation('listingEditor');
  const listingQuery = useListing(listingId);
  if (listingQuery.data) return <ListingEditor initialListing={listingQuery.data} />;

  return (
    <ScrollScreen header={<StackHeader title={t('editTitle')} />}>
      <QueryFallback query={listingQuery} skeleton={<EditorSkeleton />} />
    </ScrollScreen>
  );
}

function EditorSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={178} radius={radii.card} />
      <Skeleton width="55%" height={22} />
      <Skeleton height={sizes.control} radius={radii.control} />
      <Skeleton width="35%" height={14} />
      <Skeleton height={140} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl },
});
