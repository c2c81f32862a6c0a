import type { ConversationDetail, Message, Participant, UserSummary } from '@/features/chat/types';

import { buildCurrentUser, buildUserSummary } from './common';

export const CONVERSATION_ID = 'conversation-1';

const { id, displayName } = buildCurrentUser();
export const OWN_USER = buildUserSummary({ id, displayName });
export const PEER_USER = buildUserSummary();

const CREATED_AT = '2026-06-03T15:04:00Z';

export function buildMessage({ sender = PEER_USER, ...overrides }: Partial<Message> = {}): Message {
  return {
    id: `message-${overrides.sequence ?? 1}`,
    conversationId: CONVERSATION_ID,
    sequence: 1,
    revision: 1,
    senderId: sender.id,
    sender,
    text: 'Bonjou',
    mentions: [],
    images: [],
    replyToId: null,
    replyTo: null,
    forwardedFromId: null,
    linkPreview: null,
    state: 'sent',
    editedAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDirectChat({
  id = CONVERSATION_ID,
  ...overrides
}: Partial<ConversationDetail> = {}): ConversationDetail {
  return {
    id,
    type: 'direct',
    name: null,
    topic: null,
    peerId: PEER_USER.id,
    peer: PEER_USER,
    presence: null,
    isAvailable: true,
    hidden: false,
    revision: 0,
    historyVersion: 0,
    lastMessage: null,
    lastMessageAt: CREATED_AT,
    unread: { conversationId: id, count: 0, readSequence: 0, throughSequence: 0 },
    role: 'member',
    participantCount: 2,
    addedBy: null,
    joinedAt: CREATED_AT,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGroup(overrides: Partial<ConversationDetail> = {}): ConversationDetail {
  const identity = { type: 'group', name: 'Konpa Montréal', topic: 'interest' } as const;
  return buildDirectChat({ ...identity, peerId: null, peer: null, ...overrides });
}

export function buildParticipant(user: UserSummary): Participant {
  return { user, role: 'member', joinedAt: CREATED_AT };
}
