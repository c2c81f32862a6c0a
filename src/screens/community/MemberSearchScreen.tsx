import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  PagedList,
  RowSkeletons,
  Screen,
  SearchField,
  StackHeader,
} from '@/components/ui';
import { FollowableUserRow } from '@/features/follows';
import { useUserSearch } from '@/features/users';
import { spacing } from '@/theme';

const MIN_SEARCH_LENGTH = 2;

export function MemberSearchScreen(): ReactElement {
  const { t } = useTranslation('community');
  const [text, setText] = useState('');
  const { query } = useUserSearch(text);
  const emptyKind = text.trim().length < MIN_SEARCH_LENGTH ? 'prompt' : 'empty';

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
      <PagedList
        query={query}
        padded={false}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <FollowableUserRow user={item} />}
        skeleton={<RowSkeletons />}
        empty={
          <EmptyState
            icon="search-outline"
            title={t(`search.${emptyKind}Title`)}
            message={t(`search.${emptyKind}Message`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
