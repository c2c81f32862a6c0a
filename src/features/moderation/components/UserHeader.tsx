import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api';
import { Avatar, Text } from '@/components/ui';
import { formatUserName } from '@/features/users';
import { spacing, useIsLargeText } from '@/theme';

interface UserHeaderProps {
  user: Schemas['UserSummary'];
  caption: string;
  /** False for a suspended user, whose profile is hidden. */
  hasProfile?: boolean;
  trailing?: ReactNode;
}

export function UserHeader({
  user,
  caption,
  hasProfile = true,
  trailing,
}: UserHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const openProfile = (): void => navigation.navigate('MemberProfile', { userId: user.id });
  const texts = (
    <View>
      <Text variant="bodyStrong">{formatUserName(user)}</Text>
      <Text variant="caption" color="foregroundSecondary">
        {caption}
      </Text>
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <Avatar
          user={user.isDeleted ? null : user}
          size={40}
          onPress={hasProfile ? openProfile : undefined}
        />
        <View style={styles.fill}>{!isLargeText && texts}</View>
        {trailing}
      </View>
      {isLargeText && texts}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
