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
}

/** A sheet with a searchable, paged list. */
export function PickerSheet<Item extends { id: string }>({
  search,
  results: { items, query, loadMore },
  renderRow,
  empty,
  ...sheetProps
}: PickerSheetProps<Item>): ReactElement {
  return (
    <Sheet visible scrollable={false} {...sheetProps}>
      <SearchField {...search} placeholder={search.label} style={styles.inset} />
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
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
