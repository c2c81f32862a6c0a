import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError, useCurrentUser, type Schemas } from '@/api';
import {
  Badge,
  Button,
  GoneState,
  ListRow,
  OfflineBanner,
  PopupMenu,
  QueryFallback,
  RowGroup,
  ScrollScreen,
  StackHeader,
  type MenuAction,
} from '@/components/ui';
import { confirmBlock } from '@/features/blocks';
import { useStartDirectChat } from '@/features/chat';
import { FollowButton, FollowCounts } from '@/features/follows';
import { ListingRow } from '@/features/listings';
import { openReportSheet } from '@/features/reports';
import {
  CoverCardSkeleton,
  formatLastActive,
  ProfileHeader,
  useHomeLabel,
  useUserProfile,
} from '@/features/users';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme';

interface ProfileProps {
  profile: Schemas['UserProfile'];
}

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation(['community', 'profile']);
  const query = useUserProfile(route.params.userId);
  const isSelf = useCurrentUser().id === route.params.userId;
  const isGone = isNotFoundError(query.error);
  const profile = isGone ? undefined : query.data;

  function renderContent(): ReactElement {
    if (isGone) return <GoneState title={t('profile.gone')} />;
    if (!profile) return <QueryFallback query={query} skeleton={<CoverCardSkeleton />} />;
    return <ProfileContent profile={profile} isSelf={isSelf} />;
  }

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('profile:title')}
          actions={profile && !isSelf && <SafetyMenu profile={profile} />}
        />
      }
      onRefresh={query.refetch}
      contentStyle={styles.content}
    >
      {renderContent()}
    </ScrollScreen>
  );
}

function ProfileContent({ profile, isSelf }: ProfileProps & { isSelf: boolean }): ReactElement {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const homeLabel = useHomeLabel(profile);

  return (
    <>
      <OfflineBanner />
      <ProfileHeader
        user={profile}
        subtitle={homeLabel}
        accessory={profile.isFollower && <Badge tone="neutral" label={t('profile.followsYou')} />}
      >
        {profile.lastActiveAt ? (
          <Badge tone="positive" icon="time" label={formatLastActive(profile.lastActiveAt)} />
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
      {!isSelf && <SafetyRows profile={profile} />}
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

function useSafetyActions(profile: Schemas['UserProfile']): MenuAction[] {
  const { t } = useTranslation('community');
  const navigation = useNavigation();

  async function blockAndLeave(): Promise<void> {
    const isBlocked = await confirmBlock(profile.id, profile.displayName);
    if (isBlocked && navigation.isFocused()) navigation.goBack();
  }

  return [
    {
      label: t('profile.report'),
      icon: 'flag-outline',
      onPress: () => openReportSheet({ targetType: 'user', targetId: profile.id }),
    },
    {
      label: t('blocks.blockMember'),
      icon: 'ban-outline',
      destructive: true,
      onPress: blockAndLeave,
    },
  ];
}

/** Repeats `SafetyRows` in the header, because an owner's businesses push them out of view. */
function SafetyMenu({ profile }: ProfileProps): ReactElement {
  return <PopupMenu variant="plain" actions={useSafetyActions(profile)} />;
}

function SafetyRows({ profile }: ProfileProps): ReactElement {
  const actions = useSafetyActions(profile);
  return (
    <RowGroup>
      {actions.map(({ label, ...rowProps }) => (
        <ListRow key={label} {...rowProps} title={label} chevron={false} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '47%' },
});
