import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/ui';
import { formatUserName } from '@/features/users';
import { getIdentityColor, useTheme } from '@/theme';

import type { UserSummary } from '../../types';

/** A sender's name, in the color of their avatar unless `color` is given. */
export function SenderName({
  sender,
  ...props
}: TextProps & { sender: UserSummary }): ReactElement {
  const { scheme } = useTheme();
  const identityStyle = { color: getIdentityColor(sender.id)[scheme] };
  return (
    <Text
      variant="captionStrong"
      numberOfLines={1}
      style={!props.color && identityStyle}
      {...props}
    >
      {formatUserName(sender)}
    </Text>
  );
}
