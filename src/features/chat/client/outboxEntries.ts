import { locateMentions } from '../lib/mentions';
import type { ClientFrameOf, Message, MessageSummary, UserSummary } from '../types';

export type OutboxFrame = ClientFrameOf<'message.send' | 'message.edit' | 'message.delete'>;

export interface OutboxImage {
  /** The name in the `FileStore`. */
  fileName: string;
  width: number;
  height: number;
  /** Set once the image is uploaded, so that a retry does not upload it again. */
  uploadId?: string;
}

/** A send, edit or delete that the server has not acknowledged. */
export interface OutboxEntry {
  /** The id that the ack echoes: the message's for a send, otherwise the request's. */
  id: string;
  frame: OutboxFrame;
  /** The message as it is displayed meanwhile. */
  message: Message;
  images: OutboxImage[];
  previewUrl?: string;
  status: 'sending' | 'failed';
  /** The server's reason. Absent when the attempts ran out. */
  refusalMessage?: string;
}

export interface MessageContent {
  text: string;
  mentionedUsers?: UserSummary[];
  /** The link in `text` that gets a preview. */
  previewUrl?: string;
}

export interface MessageOrigin {
  conversationId: string;
  sender: UserSummary;
}

export interface NewMessage<Image> extends MessageContent, MessageOrigin {
  images?: Image[];
  replyTo?: MessageSummary | null;
}

const EMPTY_CONTENT = {
  text: '',
  mentions: [],
  images: [],
  replyToId: null,
  replyTo: null,
  forwardedFromId: null,
  linkPreview: null,
  editedAt: null,
} satisfies Partial<Message>;

export function getFrameId(frame: { id: string | null; requestId?: string | null }): string {
  return frame.requestId ?? frame.id ?? '';
}

function createEntry(frame: OutboxFrame, message: Message): OutboxEntry {
  return { id: getFrameId(frame), frame, message, images: [], status: 'sending' };
}

/** The server assigns the sequence and the revision. */
function createUnsentMessage(id: string, { conversationId, sender }: MessageOrigin): Message {
  return {
    ...EMPTY_CONTENT,
    id,
    conversationId,
    sequence: 0,
    revision: 0,
    senderId: sender.id,
    sender,
    state: 'sent',
    createdAt: new Date().toISOString(),
  };
}

function listMentionedIds({ mentions }: Message): string[] {
  return [...new Set(mentions.flatMap(({ user }) => (user ? [user.id] : [])))];
}

export function createSendEntry(id: string, input: NewMessage<OutboxImage>): OutboxEntry {
  const { conversationId, text, mentionedUsers = [], images = [], replyTo = null } = input;
  const message = {
    ...createUnsentMessage(id, input),
    text,
    mentions: locateMentions(text, mentionedUsers),
    replyToId: replyTo?.id ?? null,
    replyTo,
  };
  const frame: OutboxFrame = {
    type: 'message.send',
    id,
    conversationId,
    text,
    mentions: listMentionedIds(message),
    replyToId: replyTo?.id,
  };
  return { ...createEntry(frame, message), images, previewUrl: input.previewUrl };
}

export function createForwardEntry(
  id: string,
  source: Message,
  origin: MessageOrigin,
): OutboxEntry {
  const { id: forwardedFromId, text, mentions, images, linkPreview } = source;
  return createEntry(
    { type: 'message.send', id, conversationId: origin.conversationId, forwardedFromId },
    { ...createUnsentMessage(id, origin), forwardedFromId, text, mentions, images, linkPreview },
  );
}

export function createEditEntry(
  requestId: string,
  original: Message,
  { text, mentionedUsers = [], previewUrl }: MessageContent,
): OutboxEntry {
  const mentions = locateMentions(text, mentionedUsers);
  const message = { ...original, text, mentions, editedAt: new Date().toISOString() };
  const frame: OutboxFrame = {
    type: 'message.edit',
    id: original.id,
    requestId,
    baseRevision: original.revision,
    text,
    mentions: listMentionedIds(message),
  };
  return { ...createEntry(frame, message), previewUrl };
}

export function createDeleteEntry(requestId: string, original: Message): OutboxEntry {
  return createEntry(
    { type: 'message.delete', id: original.id, requestId },
    { ...original, ...EMPTY_CONTENT, state: 'deleted' },
  );
}

/** Makes an edit apply on top of `baseRevision`. Other entries are returned unchanged. */
export function rebaseEdit(entry: OutboxEntry, baseRevision: number): OutboxEntry {
  const { frame } = entry;
  return frame.type === 'message.edit' ? { ...entry, frame: { ...frame, baseRevision } } : entry;
}
