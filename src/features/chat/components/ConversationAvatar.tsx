import type { ReactElement } from 'react';

import { Avatar, IconAvatar } from '@/components/ui';

import { usePresence } from '../hooks/usePresence';
import { TOPIC_ICONS } from '../lib/groupForm';
import type { Conversation } from '../types';

interface ConversationAvatarProps {
  conversation: Conversation;
  size?: number;
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps): ReactElement {
  const { id, topic, peer } = conversation;
  const presence = usePresence(conversation);
  if (topic) return <IconAvatar id={id} icon={TOPIC_ICONS[topic]} size={size} />;
  return <Avatar user={peer} size={size} online={presence?.isOnline} />;
}
