import { formatFirstName, formatLastActive, formatUserName } from '@/features/users';
import { i18n } from '@/i18n';

import type { Conversation, OpenConversation, Presence, UserSummary } from '../types';

export function formatConversationTitle({ name, peer }: Conversation): string {
  return name ?? (peer ? formatUserName(peer) : i18n.t('chat:unavailableUser'));
}

export function formatTypingStatus({ type }: Conversation, typingUsers: UserSummary[]): string {
  if (type === 'direct') return i18n.t('chat:status.typing');
  const names = typingUsers.map(formatFirstName).join(', ');
  return i18n.t('chat:status.usersTyping', { names, count: typingUsers.length });
}

export function formatPresence({ isOnline, lastActiveAt }: Presence): string {
  if (isOnline) return i18n.t('ui:online');
  return lastActiveAt ? formatLastActive(lastActiveAt) : '';
}

/** A group's topic, and its size once the detail has loaded. */
export function formatGroupSubtitle({ topic, participantCount }: OpenConversation): string {
  const parts = [
    topic && i18n.t(`chat:topics.${topic}`),
    participantCount && i18n.t('chat:group.memberCount', { count: participantCount }),
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The sentence that precedes the first message. */
export function formatConversationIntro({ type, addedBy }: OpenConversation): string {
  if (type === 'direct') return i18n.t('chat:history.directIntro');
  if (!addedBy) return i18n.t('chat:history.groupIntro');
  return i18n.t('chat:history.addedBy', { name: formatUserName(addedBy) });
}
