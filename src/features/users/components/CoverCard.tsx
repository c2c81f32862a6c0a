import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CoverStrip, Skeleton, SkeletonGroup, Text } from '@/components/ui';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

export const COVER_AVATAR_SIZE = 80;

export interface CoverCardProps {
  /** Selects the cover's pattern. */
  id: string;
  avatar: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown opposite the avatar. */
  accessory?: ReactNode;
  children?: ReactNode;
}

/** The card at the top of a profile or a group: cover art, an avatar and a name. */
export function CoverCard({
  id,
  avatar,
  title,
  subtitle,
  accessory,
  children,
}: CoverCardProps): ReactElement {
  const styles = useStyles();

  return (
    <Card padded={false}>
      <CoverStrip seed={id.charCodeAt(0)} />
      <View style={styles.body}>
        <View style={styles.avatarRow}>
          <View style={styles.avatarRing}>{avatar}</View>
          <View>{accessory}</View>
        </View>
        <View>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? <Text color="foregroundSecondary">{subtitle}</Text> : null}
        </View>
        {children}
      </View>
    </Card>
  );
}

export function CoverCardSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      <Card padded={false}>
        <Skeleton radius={0} style={styles.coverSkeleton} />
        <View style={styles.body}>
          <View style={styles.avatarRow}>
            <View style={styles.avatarRing}>
              <Skeleton width={COVER_AVATAR_SIZE} height={COVER_AVATAR_SIZE} radius={radii.pill} />
            </View>
          </View>
          <Skeleton width="60%" height={26} />
          <Skeleton width="40%" height={14} />
          <Skeleton height={sizes.control} radius={radii.control} />
          <Skeleton height={sizes.control} radius={radii.control} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  coverSkeleton: { height: 60 },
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
