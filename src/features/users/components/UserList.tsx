import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CursorPage, CursorQuery } from '@/api';
import { OfflineBanner, PagedList, RowSkeletons } from '@/components/ui';
import { spacing } from '@/theme';

interface UserListProps<User> {
  list: CursorQuery<CursorPage<User>>;
  renderRow: (user: User) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
}

export function UserList<User extends { id: string }>({
  list: { items, query },
  renderRow,
  header,
  empty,
}: UserListProps<User>): ReactElement {
  return (
    <PagedList
      query={query}
      items={items}
      padded={false}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <>
          {items.length > 0 && <OfflineBanner style={styles.banner} />}
          {header}
        </>
      }
      skeleton={<RowSkeletons />}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
