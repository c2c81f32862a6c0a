import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CursorPage, CursorQuery } from '@/api';
import { QueryFallback, RowSkeletons, SearchField, Sheet, SheetList } from '@/components/ui';
import { spacing } from '@/theme';

interface PickerSheetProps<Item> {
  title: string;
  search: { label: string; value: string; onChangeText: (text: string) => void };
  results: CursorQuery<CursorPage<Item>>;
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
  footer: ReactNode;
  onClose: () => void;
  /** Shown between the search field and the list. */
  children?: ReactNode;
}

/** A sheet with a searchable, paged list. */
export function PickerSheet<Item extends { id: string }>({
  search,
  results: { items, query, loadMore },
  renderRow,
  empty,
  children,
  ...sheetProps
}: PickerSheetProps<Item>): ReactElement {
  return (
    <Sheet visible scrollable={false} {...sheetProps}>
      <View style={styles.header}>
        <SearchField {...search} placeholder={search.label} style={styles.inset} />
        {children}
      </View>
      <SheetList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={loadMore}
        ListEmptyComponent={
          <View style={styles.inset}>
            {query.data ? empty : <QueryFallback query={query} skeleton={<RowSkeletons />} />}
          </View>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  inset: { marginHorizontal: spacing.lg },
});
