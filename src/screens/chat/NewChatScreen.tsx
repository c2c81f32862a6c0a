import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import {
  IconDisc,
  ListRow,
  PagedList,
  RowSkeletons,
  Screen,
  SearchField,
  StackHeader,
  Text,
} from '@/components/ui';
import { MemberSearchEmptyState, useContactSearch, useStartDirectChat } from '@/features/chat';
import { UserRow } from '@/features/users';
import type { ScreenProps } from '@/lib/routes';
import { spacing, useTheme } from '@/theme';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation(['chat', 'ui']);
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  const { items, query } = useContactSearch(searchText);
  const { startChat, pendingUserId } = useStartDirectChat({ replaceScreen: true });

  const spinner = <ActivityIndicator aria-label={t('ui:loading')} color={colors.accent} />;
  const contactsHeader = (
    <>
      <ListRow
        leading={<IconDisc icon="people" size={48} />}
        title={t('group.new')}
        subtitle={t('newChat.groupDescription')}
        onPress={() => navigation.replace('NewGroup')}
      />
      {items.length > 0 && (
        <Text
          role="heading"
          variant="captionStrong"
          color="foregroundSecondary"
          style={styles.inset}
        >
          {t('newChat.contacts')}
        </Text>
      )}
    </>
  );

  return (
    <Screen avoidKeyboard header={<StackHeader title={t('newChat.title')} />}>
      <SearchField
        label={t('picker.search')}
        placeholder={t('picker.search')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.inset}
      />
      <PagedList
        query={query}
        items={items}
        padded={false}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <UserRow
            user={item}
            trailing={item.id === pendingUserId && spinner}
            onPress={() => startChat(item)}
          />
        )}
        ListHeaderComponent={searchText.trim() === '' ? contactsHeader : null}
        skeleton={<RowSkeletons />}
        empty={<MemberSearchEmptyState searchText={searchText} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
