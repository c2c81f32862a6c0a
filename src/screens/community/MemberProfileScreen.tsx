import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError, useCurrentUser, type Schemas } from '@/api';
import {
  Badge,
  Button,
  CardSkeletons,
  GoneState,
  ListRow,
  OfflineBanner,
  QueryFallback,
  RowGroup,
  ScrollScreen,
  StackHeader,
} from '@/components/ui';
import { useBlockUser } from '@/features/blocks';
import { useStartDirectChat } from '@/features/chat';
import { FollowButton, FollowCounts } from '@/features/follows';
import { ListingRow } from '@/features/listings';
import { openReportSheet } from '@/features/reports';
import { ProfileHeader, useHomeLabel, useUserProfile } from '@/features/users';
import { useFormatters } from '@/i18n';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

interface ProfileProps {
  profile: Schemas['UserProfile'];
}

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation(['community', 'profile']);
  const query = useUserProfile(route.params.userId);

  function renderContent(): ReactElement {
    if (isNotFoundError(query.error)) return <GoneState title={t('profile.gone')} />;
    if (!query.data) return <QueryFallback query={query} skeleton={<CardSkeletons count={2} />} />;
    return <ProfileContent profile={query.data} />;
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('profile:title')} />}
      onRefresh={query.refetch}
      contentStyle={styles.content}
    >
      {renderContent()}
    </ScrollScreen>
  );
}

function ProfileContent({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation('community');
  const { formatRelativeTime } = useFormatters();
  const navigation = useNavigation();
  const homeLabel = useHomeLabel(profile);
  const isSelf = useCurrentUser().id === profile.id;

  return (
    <>
      <OfflineBanner />
      <ProfileHeader
        user={profile}
        subtitle={homeLabel}
        accessory={profile.isFollower && <Badge tone="neutral" label={t('profile.followsYou')} />}
      >
        {profile.lastActiveAt ? (
          <Badge
            tone="positive"
            icon="time"
            label={t('nearby.lastActive', { time: formatRelativeTime(profile.lastActiveAt) })}
          />
        ) : null}
        <FollowCounts userId={profile.id} />
        {isSelf ? (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        ) : (
          <ContactActions profile={profile} />
        )}
      </ProfileHeader>
      {profile.listings.length > 0 && (
        <RowGroup title={t('profile.businesses')}>
          {profile.listings.map((listing) => (
            <ListingRow key={listing.id} listing={listing} />
          ))}
        </RowGroup>
      )}
      {!isSelf && <SafetyActions profile={profile} />}
    </>
  );
}

function ContactActions({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation('community');
  const { startChat, isStarting } = useStartDirectChat();

  return (
    <View style={styles.actions}>
      <FollowButton user={profile} style={styles.action} />
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t('profile.message')}
        loading={isStarting}
        onPress={() => startChat(profile)}
        style={styles.action}
      />
    </View>
  );
}

function SafetyActions({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const blockUser = useBlockUser();

  async function blockAndLeave(): Promise<void> {
    const isBlocked = await blockUser(profile);
    if (isBlocked && navigation.isFocused()) navigation.goBack();
  }

  return (
    <RowGroup>
      <ListRow
        icon="flag-outline"
        title={t('profile.report')}
        chevron={false}
        onPress={() => openReportSheet({ targetType: 'user', targetId: profile.id })}
      />
      <ListRow
        destructive
        icon="ban-outline"
        title={t('blocks.blockMember')}
        chevron={false}
        onPress={blockAndLeave}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '47%' },
});
