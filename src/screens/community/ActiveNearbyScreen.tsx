import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/api';
import { PagedList, RowSkeletons, Screen, StackHeader } from '@/components/ui';
import {
  ActiveNearbyEmptyState,
  useActiveNearby,
  VisibilityBanner,
} from '@/features/active-nearby';
import { FollowableUserRow } from '@/features/follows';
import { useHomeLabel } from '@/features/users';
import { useFormatters } from '@/i18n';
import { spacing } from '@/theme';

export function ActiveNearbyScreen(): ReactElement {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormatters();
  const homeLabel = useHomeLabel(useCurrentUser());
  const { query } = useActiveNearby();

  return (
    <Screen header={<StackHeader title={t('nearby.title')} subtitle={homeLabel} />}>
      <PagedList
        query={query}
        padded={false}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => (
          <FollowableUserRow
            user={item}
            subtitle={t('nearby.lastActive', { time: formatRelativeTime(item.lastActiveAt) })}
          />
        )}
        ListHeaderComponent={homeLabel ? <VisibilityBanner style={styles.banner} /> : null}
        skeleton={<RowSkeletons />}
        empty={<ActiveNearbyEmptyState />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
