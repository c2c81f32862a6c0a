import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui';

import { COVER_AVATAR_SIZE, CoverCard, type CoverCardProps } from './CoverCard';

interface ProfileHeaderProps extends Pick<CoverCardProps, 'subtitle' | 'accessory' | 'children'> {
  user: NonNullable<ComponentProps<typeof Avatar>['user']>;
  onAvatarPress?: () => void;
}

export function ProfileHeader({ user, onAvatarPress, ...props }: ProfileHeaderProps): ReactElement {
  const avatar = <Avatar user={user} size={COVER_AVATAR_SIZE} onPress={onAvatarPress} />;
  return <CoverCard {...props} id={user.id} avatar={avatar} title={user.displayName} />;
}
