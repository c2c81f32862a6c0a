import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  EmptyState,
  OfflineBanner,
  PagedList,
  RowSkeletons,
  Screen,
  StackHeader,
} from '@/components/ui';
import { HiddenConversationRow, useConversationQuery } from '@/features/chat';
import { spacing } from '@/theme';

export function HiddenConversationsScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { items, query } = useConversationQuery('hidden');
  const banners = (
    <>
      <OfflineBanner style={styles.banner} />
      <Banner
        icon="notifications-off-outline"
        message={t('hidden.explanation')}
        style={styles.banner}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('hidden.title')} />}>
      <PagedList
        query={query}
        items={items}
        padded={false}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HiddenConversationRow conversation={item} />}
        ListHeaderComponent={items.length > 0 ? banners : null}
        skeleton={<RowSkeletons count={3} />}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title={t('hidden.emptyTitle')}
            message={t('hidden.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
