import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import {
  CardSkeletons,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
  SectionHeader,
  TabHeader,
  useRefreshControl,
} from '@/components/ui';
import { ActiveNearbyStrip, useActiveNearby } from '@/features/active-nearby';
import { ThreadCard, useThreads } from '@/features/forum';
import { spacing } from '@/theme';

export function CommunityScreen(): ReactElement {
  const { t } = useTranslation(['forum', 'community']);
  const { navigate } = useNavigation();
  const threadsQuery = useThreads().query;
  const nearbyQuery = useActiveNearby().query;
  const refreshControl = useRefreshControl(() =>
    Promise.all([threadsQuery.refetch(), nearbyQuery.refetch()]),
  );
  const listRef = useRef<FlashListRef<Schemas['ThreadCard']>>(null);
  useScrollToTop(listRef);
  const newThreadAction = { label: t('newThread'), onPress: (): void => navigate('NewThread') };

  return (
    <Screen
      header={
        <TabHeader
          title={t('community:title')}
          actions={
            <>
              <IconButton
                icon="person-add-outline"
                label={t('community:search.title')}
                onPress={() => navigate('MemberSearch')}
              />
              <IconButton icon="create-outline" {...newThreadAction} />
            </>
          }
        />
      }
    >
      <PagedList
        ref={listRef}
        query={threadsQuery}
        gap={spacing.md}
        refreshControl={refreshControl}
        keyExtractor={(thread) => thread.id}
        renderItem={({ item }) => <ThreadCard thread={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {threadsQuery.data && <OfflineBanner />}
            <ActiveNearbyStrip />
            <SectionHeader title={t('title')} />
          </View>
        }
        skeleton={<CardSkeletons />}
        empty={
          <EmptyState
            compact
            icon="chatbubbles-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={newThreadAction}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingBottom: spacing.md } });
