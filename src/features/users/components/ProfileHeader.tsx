import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, Card, CoverArt, Text } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/theme';

interface ProfileHeaderProps {
  user: NonNullable<ComponentProps<typeof Avatar>['user']>;
  subtitle?: string;
  /** Shown opposite the avatar. */
  accessory?: ReactNode;
  onAvatarPress?: () => void;
  children?: ReactNode;
}

export function ProfileHeader({
  user,
  subtitle,
  accessory,
  onAvatarPress,
  children,
}: ProfileHeaderProps): ReactElement {
  const styles = useStyles();

  return (
    <Card padded={false}>
      <CoverArt category="other" seed={user.id.charCodeAt(0)} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.avatarRow}>
          <View style={styles.avatarRing}>
            <Avatar user={user} size={80} onPress={onAvatarPress} />
          </View>
          <View>{accessory}</View>
        </View>
        <View>
          <Text role="heading" variant="title">
            {user.displayName}
          </Text>
          {subtitle ? <Text color="foregroundSecondary">{subtitle}</Text> : null}
        </View>
        {children}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { height: 88 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
  avatarRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: -spacing.xxl,
  },
  avatarRing: {
    padding: spacing.xs,
    marginLeft: -spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
