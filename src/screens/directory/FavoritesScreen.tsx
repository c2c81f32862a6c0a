import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Card,
  EmptyState,
  QueryFallback,
  Screen,
  ScrollScreen,
  StackHeader,
  Text,
  useRefreshControl,
} from '@/components/ui';
import { FavoriteButton, useFavorites } from '@/features/favorites';
import {
  ListingRow,
  ListingRowSkeletons,
  StaleDataBanner,
  type ListingSummary,
} from '@/features/listings';
import { spacing } from '@/theme';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation('favorites');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { favorites, query } = useFavorites();
  const refreshControl = useRefreshControl(query.refetch);

  const header = <StackHeader title={t('title')} />;
  const listHeader = (
    <View style={styles.header}>
      <StaleDataBanner query={query} />
      <Text variant="caption" color="foregroundSecondary">
        {t('count', { count: favorites.length })}
      </Text>
    </View>
  );
  const empty = (
    <EmptyState
      icon="heart-outline"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{
        label: t('browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Directory' }, { pop: true }),
      }}
    />
  );

  if (favorites.length === 0) {
    return (
      <ScrollScreen header={header} onRefresh={query.refetch}>
        {query.data ? empty : <QueryFallback query={query} skeleton={<ListingRowSkeletons />} />}
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        data={favorites}
        renderItem={renderFavorite}
        keyExtractor={({ id }) => String(id)}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={listHeader}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </Screen>
  );
}

function renderFavorite({ item }: ListRenderItemInfo<ListingSummary>): ReactElement {
  return (
    <Card padded={false} style={styles.card}>
      <ListingRow
        listing={item}
        trailing={<FavoriteButton offersUndo variant="plain" listing={item} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  card: { marginBottom: spacing.md },
});
