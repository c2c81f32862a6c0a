import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { reloadCurrentUser, useCurrentUser } from '@/api';
import { Banner, ListRow, OfflineBanner, RowGroup, ScrollScreen, TabHeader } from '@/components/ui';
import { refreshQueueCounts, useModerationCount } from '@/features/moderation';
import { ProfileCard } from '@/features/profile';
import { useUserProfile } from '@/features/users';
import { spacing } from '@/theme';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'settings']);
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const moderationCount = useModerationCount();
  const { refetch: refetchProfile } = useUserProfile(user.id);

  return (
    <ScrollScreen
      header={<TabHeader title={t('title')} />}
      onRefresh={() => Promise.all([reloadCurrentUser(), refetchProfile(), refreshQueueCounts()])}
      contentStyle={styles.content}
    >
      <OfflineBanner />
      {user.hidden && <Banner tone="warning" icon="eye-off-outline" message={t('hidden')} />}
      <ProfileCard />
      {!user.emailConfirmed && (
        <Banner
          icon="mail-unread-outline"
          message={t('confirmEmail.message')}
          action={{ label: t('confirmEmail.action'), onPress: () => navigate('ConfirmEmail') }}
        />
      )}
      <RowGroup>
        <ListRow
          icon="heart-outline"
          title={t('favorites')}
          onPress={() => navigate('Favorites')}
        />
        <ListRow
          icon="storefront-outline"
          title={t('myListings')}
          onPress={() => navigate('MyListings')}
        />
        <ListRow icon="star-outline" title={t('myReviews')} onPress={() => navigate('MyReviews')} />
      </RowGroup>
      <RowGroup>
        {user.role === 'moderator' && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('moderationQueue')}
            count={moderationCount}
            onPress={() => navigate('ModerationQueue')}
          />
        )}
        <ListRow
          icon="settings-outline"
          title={t('settings:title')}
          onPress={() => navigate('Settings')}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // The last row must scroll clear of the raised Add button.
  content: { paddingTop: spacing.xs, paddingBottom: spacing.xxl },
});
