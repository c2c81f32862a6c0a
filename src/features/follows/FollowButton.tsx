import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Button, type ButtonProps } from '@/components/ui';

import { useSetFollowed } from './useSetFollowed';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  user: Schemas['UserCard'];
}

export function FollowButton({ user, ...buttonProps }: FollowButtonProps): ReactElement {
  const { t } = useTranslation('community');
  const setFollowed = useSetFollowed(user.id);
  const { isFollowed, displayName: name } = user;

  return (
    <Button
      {...buttonProps}
      variant={isFollowed ? 'tonal' : 'primary'}
      label={t(isFollowed ? 'follows.followed' : 'follows.follow')}
      aria-label={t(isFollowed ? 'follows.unfollowUser' : 'follows.followUser', { name })}
      onPress={() => setFollowed(!isFollowed)}
    />
  );
}
