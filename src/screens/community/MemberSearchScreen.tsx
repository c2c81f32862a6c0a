import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, SearchField, StackHeader } from '@/components/ui';
import { FollowableUserRow } from '@/features/follows';
import { UserList, UserSearchEmptyState, useUserSearch } from '@/features/users';
import { spacing } from '@/theme';

export function MemberSearchScreen(): ReactElement {
  const { t } = useTranslation('community');
  const [text, setText] = useState('');
  const search = useUserSearch(text);

  return (
    <Screen avoidKeyboard header={<StackHeader title={t('search.title')} />}>
      <SearchField
        autoFocus
        label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={setText}
        style={styles.searchField}
      />
      <UserList
        list={search}
        renderRow={(user) => <FollowableUserRow user={user} />}
        empty={<UserSearchEmptyState search={search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
