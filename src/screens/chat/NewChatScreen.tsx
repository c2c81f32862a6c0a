import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconDisc, ListRow, Screen, SearchField, StackHeader, Text } from '@/components/ui';
import { useContactSearch, useStartDirectChat } from '@/features/chat';
import { UserList, UserRow, UserSearchEmptyState } from '@/features/users';
import type { ScreenProps } from '@/lib/routes';
import { sizes, spacing, useTheme } from '@/theme';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const { t } = useTranslation(['chat', 'ui']);
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  const search = useContactSearch(searchText);
  const { startChat, pendingUserId } = useStartDirectChat({ replaceScreen: true });

  const spinner = <ActivityIndicator aria-label={t('ui:loading')} color={colors.accent} />;
  const contactsHeader = (
    <>
      <ListRow
        leading={<IconDisc icon="people" size={sizes.touchTarget} />}
        title={t('group.new')}
        subtitle={t('newChat.groupDescription')}
        onPress={() => navigation.replace('NewGroup')}
      />
      {search.items.length > 0 && (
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
      <UserList
        list={search}
        renderRow={(user) => (
          <UserRow
            user={user}
            trailing={user.id === pendingUserId && spinner}
            onPress={() => startChat(user)}
          />
        )}
        header={search.searchText === '' && contactsHeader}
        empty={<UserSearchEmptyState search={search} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
