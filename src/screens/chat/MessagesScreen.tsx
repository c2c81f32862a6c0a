import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import {
  Chip,
  ChipRow,
  IconButton,
  PagedList,
  RowSkeletons,
  Screen,
  SearchField,
  TabHeader,
} from '@/components/ui';
import {
  ConnectionBanner,
  ConversationRow,
  ConversationsEmptyState,
  useConversations,
  type VisibleFilter,
} from '@/features/chat';
import { MessagesTutorial, useFirstVisitTutorial } from '@/features/tutorial';
import { useServices } from '@/services';
import { spacing } from '@/theme';

const FILTERS: VisibleFilter[] = ['all', 'unread', 'groups'];

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { push } = useServices();
  const tutorial = useFirstVisitTutorial();
  const listRef = useRef<FlashListRef<Schemas['Conversation']>>(null);
  const [filter, setFilter] = useState<VisibleFilter>('all');
  const [searchText, setSearchText] = useState('');
  const { items, query } = useConversations(filter, searchText);
  const hasNoChats = query.isSuccess && items.length === 0 && filter === 'all' && searchText === '';
  useScrollToTop(listRef);

  // The system's prompt appears here, after the tutorial, where its purpose is evident.
  useEffect(() => {
    if (!tutorial.isDue) void push.requestPermission();
  }, [push, tutorial.isDue]);

  function showAll(): void {
    setFilter('all');
    setSearchText('');
  }

  const newChatButton = (
    <IconButton
      icon="create-outline"
      label={t('newChat.title')}
      onPress={() => navigation.navigate('NewChat')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('list.title')} actions={newChatButton} />}>
      {!hasNoChats && (
        <View style={styles.controls}>
          <SearchField
            label={t('list.search')}
            placeholder={t('list.search')}
            value={searchText}
            onChangeText={setSearchText}
            style={styles.search}
          />
          <View role="radiogroup" aria-label={t('list.filtersLabel')}>
            <ChipRow>
              {FILTERS.map((value) => (
                <Chip
                  key={value}
                  role="radio"
                  label={t(`list.filters.${value}`)}
                  selected={value === filter}
                  onPress={() => setFilter(value)}
                />
              ))}
            </ChipRow>
          </View>
        </View>
      )}
      <ConnectionBanner />
      <PagedList
        ref={listRef}
        query={query}
        items={items}
        padded={false}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        skeleton={<RowSkeletons />}
        empty={
          <ConversationsEmptyState
            reason={searchText.trim() === '' ? filter : 'search'}
            onShowAll={showAll}
          />
        }
      />
      {tutorial.isDue && <MessagesTutorial onClose={tutorial.markSeen} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingBottom: spacing.xs },
  search: { marginHorizontal: spacing.lg },
});
