import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CursorPage, CursorQuery } from '@/api';
import {
  CardSkeletons,
  EmptyState,
  OfflineBanner,
  PagedList,
  type Action,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/theme';

import type { QueueItemId } from '../api/queueCache';

const EMPTY_ICONS = {
  reports: 'shield-checkmark-outline',
  listings: 'storefront-outline',
  verificationRequests: 'document-text-outline',
  hiddenItems: 'eye-outline',
  suspendedUsers: 'people-outline',
  actions: 'time-outline',
} satisfies Record<string, IconName>;

export type SectionName = keyof typeof EMPTY_ICONS;

export interface SectionProps {
  /** Leads from the empty list to another that has items. */
  nextAction?: Action;
}

interface QueueListProps<Item> extends SectionProps {
  section: SectionName;
  list: CursorQuery<CursorPage<Item>>;
  renderCard: (item: Item) => ReactElement;
  /** Shown only above a list that has items. */
  header?: ReactElement;
}

export function QueueList<Item extends { id: QueueItemId }>({
  section,
  list: { items, query },
  renderCard,
  header,
  nextAction,
}: QueueListProps<Item>): ReactElement {
  const { t } = useTranslation('moderation');
  const listHeader = (
    <>
      {query.data && <OfflineBanner style={styles.banner} />}
      {items.length > 0 && header}
    </>
  );
  const emptyState = (
    <EmptyState
      icon={EMPTY_ICONS[section]}
      title={t(`empty.${section}.title`)}
      message={t(`empty.${section}.message`)}
      action={nextAction}
      secondaryAction={{ label: t('actions.refresh'), onPress: () => void query.refetch() }}
    />
  );

  return (
    <PagedList
      query={query}
      items={items}
      keyExtractor={({ id }) => String(id)}
      // The key keeps a recycled cell from passing a pending decision on to another item.
      renderItem={({ item }) => <View key={item.id}>{renderCard(item)}</View>}
      ListHeaderComponent={listHeader}
      contentContainerStyle={items.length > 0 && styles.content}
      gap={spacing.md}
      skeleton={<CardSkeletons />}
      empty={query.isFetching ? <CardSkeletons /> : emptyState}
    />
  );
}

const styles = StyleSheet.create({
  // The last card's buttons can scroll clear of the toast that follows each decision.
  content: { paddingBottom: 200 },
  banner: { marginBottom: spacing.md },
});
