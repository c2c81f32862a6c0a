import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import type { Schemas } from '@/api';
import { Avatar, ListRow } from '@/components/ui';

import { useHomeLabel, type HomeLocation } from '../hooks/useHomeLabel';
import { formatUserName } from '../userText';

interface UserRowProps {
  user: Schemas['UserSummary'] & HomeLocation;
  /** Defaults to the user's home city. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Defaults to opening the profile. */
  onPress?: () => void;
}

export function UserRow({ user, subtitle, trailing, onPress }: UserRowProps): ReactElement {
  const navigation = useNavigation();
  const homeLabel = useHomeLabel(user);

  function openProfile(): void {
    navigation.navigate('MemberProfile', { userId: user.id });
  }

  return (
    <ListRow
      leading={<Avatar user={user.isDeleted ? null : user} />}
      title={formatUserName(user)}
      subtitle={subtitle ?? homeLabel}
      trailing={trailing}
      onPress={onPress ?? openProfile}
    />
  );
}
