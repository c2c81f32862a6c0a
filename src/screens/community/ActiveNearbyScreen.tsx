import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/api';
import { Screen, StackHeader } from '@/components/ui';
import {
  ActiveNearbyEmptyState,
  useActiveNearby,
  VisibilityBanner,
} from '@/features/active-nearby';
import { FollowableUserRow } from '@/features/follows';
import { formatLastActive, useHomeLabel, UserList } from '@/features/users';
import { spacing, useIsLargeText } from '@/theme';

export function ActiveNearbyScreen(): ReactElement {
  const { t } = useTranslation('community');
  const homeLabel = useHomeLabel(useCurrentUser());
  // A subtitle limits the title to one line.
  const subtitle = useIsLargeText() ? undefined : homeLabel;
  const list = useActiveNearby();

  return (
    <Screen header={<StackHeader title={t('nearby.title')} subtitle={subtitle} />}>
      <UserList
        list={list}
        renderRow={(user) => (
          <FollowableUserRow user={user} subtitle={formatLastActive(user.lastActiveAt)} />
        )}
        header={homeLabel ? <VisibilityBanner style={styles.banner} /> : null}
        empty={<ActiveNearbyEmptyState />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
