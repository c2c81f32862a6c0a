import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, IconButton, PagedList, Screen, StackHeader } from '@/components/ui';
import { OwnListingCard, useOwnListings } from '@/features/listing-editor';
import { ListingCardSkeletons, StaleDataBanner } from '@/features/listings';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>): ReactElement {
  const { t } = useTranslation('listingEditor');
  const { query, items } = useOwnListings();
  const addAction = {
    label: t('createTitle'),
    onPress: () => navigation.navigate('ListingEditor'),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('myListings.title')}
          actions={items.length > 0 && <IconButton icon="add" {...addAction} />}
        />
      }
    >
      <PagedList
        query={query}
        items={items}
        gap={spacing.lg}
        keyExtractor={(listing) => String(listing.id)}
        renderItem={({ item }) => <OwnListingCard listing={item} />}
        ListHeaderComponent={
          items.length > 0 ? <StaleDataBanner query={query} style={styles.banner} /> : null
        }
        contentContainerStyle={styles.list}
        skeleton={<ListingCardSkeletons />}
        empty={
          <EmptyState
            icon="storefront-outline"
            title={t('myListings.emptyTitle')}
            message={t('myListings.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  banner: { marginBottom: spacing.lg },
});
