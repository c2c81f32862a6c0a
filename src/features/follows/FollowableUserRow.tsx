import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser, type Schemas } from '@/api';
import { UserRow } from '@/features/users';
import { spacing } from '@/theme';

import { FollowButton } from './FollowButton';

interface FollowableUserRowProps {
  user: Schemas['UserCard'];
  subtitle?: string;
}

export function FollowableUserRow({ user, subtitle }: FollowableUserRowProps): ReactElement {
  const isSelf = useCurrentUser().id === user.id;
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      trailing={!isSelf && <FollowButton user={user} size="compact" style={styles.button} />}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 100, marginLeft: -spacing.sm } });
