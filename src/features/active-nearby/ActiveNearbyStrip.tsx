import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getLoadError, useCurrentUser } from '@/api';
import {
  Avatar,
  PressableScale,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/ui';
import { formatFirstName } from '@/features/users';
import { useFormatters } from '@/i18n';
import { radii, spacing } from '@/theme';

import { ActiveNearbyEmptyState } from './ActiveNearbyNotices';
import { useActiveNearby } from './useActiveNearby';

const AVATAR_SIZE = 58;

/** Renders nothing when the list cannot load: the forum below it shows the error. */
export function ActiveNearbyStrip(): ReactElement | null {
  const { t } = useTranslation(['community', 'common', 'ui']);
  const { navigate } = useNavigation();
  const { homeCity, homeCountry } = useCurrentUser();
  const { formatPlace } = useFormatters();
  const { items: users, query } = useActiveNearby();
  if (getLoadError(query)) return null;

  const seeAllAction = {
    label: t('common:actions.seeAll'),
    onPress: () => navigate('ActiveNearby'),
  };
  return (
    <View style={styles.section}>
      <SectionHeader
        title={
          homeCity
            ? t('nearby.titleWithCity', { city: formatPlace(homeCity, homeCountry) })
            : t('nearby.title')
        }
        action={homeCity ? seeAllAction : undefined}
      />
      {query.isPending && <AvatarSkeletons />}
      {query.data && users.length === 0 && <ActiveNearbyEmptyState inline />}
      {users.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={[styles.row, styles.scrollerContent]}
        >
          {query.data?.pages[0]?.items.map((user) => (
            <PressableScale
              key={user.id}
              aria-label={user.displayName}
              accessibilityHint={user.isOwner ? t('ui:owner') : undefined}
              onPress={() => navigate('MemberProfile', { userId: user.id })}
              style={styles.user}
            >
              <Avatar user={user} size={AVATAR_SIZE} />
              <Text variant="caption" numberOfLines={1}>
                {formatFirstName(user)}
              </Text>
            </PressableScale>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

function AvatarSkeletons(): ReactElement {
  return (
    <SkeletonGroup>
      <View style={styles.row}>
        {[0, 1, 2, 3].map((index) => (
          <View key={index} style={styles.user}>
            <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
            <Skeleton width={44} height={18} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  scroller: { marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.lg },
  user: { alignItems: 'center', gap: spacing.md, maxWidth: 130 },
});
