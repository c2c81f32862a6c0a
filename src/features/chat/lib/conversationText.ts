import { getFormatters, i18n } from '@/i18n';

import type { Conversation, OpenConversation, Presence, UserSummary } from '../types';
import { formatFirstName, formatUserName } from './messageText';

export function formatConversationTitle({ name, peer }: Conversation): string {
  return name ?? (peer ? formatUserName(peer) : i18n.t('chat:unavailableUser'));
}

export function formatTypingStatus({ type }: Conversation, typingUsers: UserSummary[]): string {
  if (type === 'direct') return i18n.t('chat:status.typing');
  const names = typingUsers.map(formatFirstName).join(', ');
  return i18n.t('chat:status.usersTyping', { names, count: typingUsers.length });
}

function formatPresence({ isOnline, lastActiveAt }: Presence): string {
  if (isOnline) return i18n.t('ui:online');
  if (!lastActiveAt) return '';
  const time = getFormatters().formatRelativeTime(lastActiveAt);
  return i18n.t('chat:status.lastActive', { time });
}

/** A group's topic and size, or the peer's presence when the peer shares it. */
export function formatConversationSubtitle(conversation: OpenConversation): string {
  const { topic, participantCount, presence } = conversation;
  const parts = [
    topic && i18n.t(`chat:topics.${topic}`),
    topic && participantCount && i18n.t('chat:group.memberCount', { count: participantCount }),
    presence && formatPresence(presence),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The sentence that precedes the first message. */
export function formatConversationIntro({ type, addedBy }: OpenConversation): string {
  if (type === 'direct') return i18n.t('chat:history.directIntro');
  if (!addedBy) return i18n.t('chat:history.groupIntro');
  return i18n.t('chat:history.addedBy', { name: formatUserName(addedBy) });
}
