import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFileSource } from '@/api';
import {
  createThemedStyles,
  fontFamilies,
  getIdentityColor,
  radii,
  sizes,
  useTheme,
} from '@/theme';

import { getInitials } from './getInitials';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface AvatarUser {
  id: string;
  displayName: string;
  photoUrl?: string | null;
  isOwner?: boolean;
}

interface AvatarProps {
  /** Absent for a deleted account. */
  user: AvatarUser | null | undefined;
  size?: number;
  online?: boolean;
  onPress?: () => void;
}

export function Avatar({
  user,
  size = sizes.touchTarget,
  online = false,
  onPress,
}: AvatarProps): ReactElement {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const markerSize = Math.min(Math.max(size * 0.36, 17), 28);
  const ownerPillSize = { width: markerSize * 1.45, height: markerSize, bottom: -markerSize / 2.2 };

  const avatar = (
    <View style={[styles.frame, { width: size, height: size }]}>
      <AvatarDisc user={user} size={size} />
      {online && <View accessible role="img" aria-label={t('online')} style={styles.onlineDot} />}
      {user?.isOwner && (
        <View
          accessible
          role="img"
          aria-label={t('owner')}
          style={[styles.ownerPill, ownerPillSize]}
        >
          <Icon name="storefront" size={markerSize * 0.58} color="onGold" />
        </View>
      )}
    </View>
  );

  if (!onPress || !user) return avatar;
  return (
    <PressableScale
      aria-label={t('openProfile', { name: user.displayName })}
      accessibilityHint={user.isOwner ? t('owner') : undefined}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={() => onPress()}
    >
      {avatar}
    </PressableScale>
  );
}

function AvatarDisc({ user, size }: { user: AvatarProps['user']; size: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = user ? getIdentityColor(user.id).fill : colors.outline;
  const initials = getInitials(user?.displayName ?? '');

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {initials ? (
        <Text
          color="onScrim"
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.37, lineHeight: size * 0.5 }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.48} color="onScrim" />
      )}
      {/* The photo covers the initials, which stay visible while it loads or if it fails. */}
      {user?.photoUrl ? (
        <Image
          source={getFileSource(user.photoUrl)}
          recyclingKey={user.id}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

interface IconAvatarProps {
  id: string;
  icon: IconName;
  size?: number;
}

export function IconAvatar({ id, icon, size = sizes.touchTarget }: IconAvatarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = getIdentityColor(id).fill;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.48} color="onScrim" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  initials: { fontFamily: fontFamilies.bold },
  onlineDot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '30%',
    maxWidth: 22,
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.positive,
  },
  ownerPill: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.gold,
  },
}));
