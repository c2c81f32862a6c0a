import type { ClientFrame, ServerFrame } from '@/api/socket/types';
import type { Schemas } from '@/api/types';

export type Conversation = Schemas['Conversation'];
export type ConversationDetail = Schemas['ConversationDetail'];
export type GroupTopic = NonNullable<Conversation['topic']>;
export type LinkPreview = Schemas['LinkPreview'];
export type Mention = Schemas['Mention'];
export type Message = Schemas['Message'];
export type MessagePage = Schemas['MessagePage'];
export type MessageSummary = Schemas['MessageSummary'];
export type Participant = Schemas['Participant'];
export type Presence = Schemas['Presence'];
export type UnreadState = Schemas['UnreadState'];
export type UserSummary = Schemas['UserSummary'];

/** The list's copy of a conversation stands in while its detail loads. */
export type OpenConversation = Conversation & Partial<ConversationDetail>;

export type ClientFrameOf<Type extends ClientFrame['type']> = Extract<ClientFrame, { type: Type }>;
export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<ServerFrame, { type: Type }>;
