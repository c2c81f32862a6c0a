import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/api';
import { PillButton } from '@/components/ui';
import { FollowCounts } from '@/features/follows';
import { ProfileHeader, useHomeLabel } from '@/features/users';
import { useFormatters } from '@/i18n';

/** The signed-in user's header on the Profile tab. */
export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['profile', 'account', 'common']);
  const { formatMonthYear } = useFormatters();
  const { navigate } = useNavigation();
  const user = useCurrentUser();
  const homeLabel = useHomeLabel(user);

  return (
    <ProfileHeader
      user={user}
      subtitle={homeLabel ?? t('memberSince', { date: formatMonthYear(user.createdAt) })}
      onAvatarPress={() => navigate('MemberProfile', { userId: user.id })}
      accessory={
        <PillButton
          icon="create-outline"
          label={t('common:actions.edit')}
          aria-label={t('account:editProfile.title')}
          onPress={() => navigate('EditProfile')}
        />
      }
    >
      <FollowCounts userId={user.id} />
    </ProfileHeader>
  );
}
