import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/api';
import { spacing, useTheme } from '@/theme';

import { Banner } from './Banner';
import { QueryFallback } from './QueryFallback';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery<Item> = UseInfiniteQueryResult<{ pages: { items: Item[] }[] }>;

type ItemSource<Item> =
  | { query: PagedQuery<Item>; items?: undefined }
  | { query: PagedQuery<unknown>; items: readonly Item[] };

type PagedListProps<Item> = Omit<FlashListProps<Item>, 'data'> &
  ItemSource<Item> & {
    skeleton: ReactElement;
    empty: ReactElement;
    gap?: number;
    /** Adds the screen gutter at both sides of the items. */
    padded?: boolean;
    ref?: Ref<FlashListRef<Item>>;
  };

export function PagedList<Item>({
  query,
  items,
  skeleton,
  empty,
  gap = 0,
  padded = true,
  contentContainerStyle,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const pages = items === undefined ? query.data?.pages : undefined;
  const data = useMemo(() => items ?? pages?.flatMap((page) => page.items) ?? [], [items, pages]);
  const renderSeparator = useCallback(() => <View style={{ height: gap }} />, [gap]);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      void query.fetchNextPage();
    }
  }

  return (
    <FlashList
      data={data}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList would otherwise keep new first items above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={gap > 0 ? renderSeparator : undefined}
      ListEmptyComponent={query.data ? empty : <QueryFallback query={query} skeleton={skeleton} />}
      ListEmptyComponentStyle={[styles.empty, !padded && styles.padded]}
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
      contentContainerStyle={[
        padded && styles.padded,
        data.length === 0 && styles.empty,
        { paddingBottom: insets.bottom + spacing.xxl },
        contentContainerStyle,
      ]}
    />
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation(['ui', 'common']);
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} style={styles.footer} />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="error"
      message={getErrorMessage(query.error)}
      action={{ label: t('common:actions.retry'), onPress: () => void query.fetchNextPage() }}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg },
  empty: { flexGrow: 1 },
  footer: { margin: spacing.lg },
});
