import type { LocalImage } from '@/features/uploads';
import { clearDraft, getDraft, saveDraft, useDraft } from '@/lib/drafts';

import { summarizeMessage } from '../client/history';
import type { Message, MessageSummary, UserSummary } from '../types';

export interface ComposerDraft {
  text: string;
  mentionedUsers: UserSummary[];
  images: LocalImage[];
  replyTo: MessageSummary | null;
  /** The link whose preview the user removed. */
  dismissedLink: string | null;
  editedMessage: Message | null;
}

const EMPTY_DRAFT: ComposerDraft = {
  text: '',
  mentionedUsers: [],
  images: [],
  replyTo: null,
  dismissedLink: null,
  editedMessage: null,
};

function getMessageKey(conversationId: string): string {
  return `chat:${conversationId}`;
}

// An edit has a draft of its own, so that the unsent message returns when the edit ends.
function getEditKey(conversationId: string): string {
  return `chat-edit:${conversationId}`;
}

function getActiveKey(conversationId: string): string {
  const editKey = getEditKey(conversationId);
  return getDraft(editKey) ? editKey : getMessageKey(conversationId);
}

export function getComposerDraft(conversationId: string): ComposerDraft {
  return getDraft<ComposerDraft>(getActiveKey(conversationId)) ?? EMPTY_DRAFT;
}

export function useComposerDraft(conversationId: string): ComposerDraft {
  const [messageDraft] = useDraft(getMessageKey(conversationId), EMPTY_DRAFT);
  const [activeDraft] = useDraft(getEditKey(conversationId), messageDraft);
  return activeDraft;
}

export function updateComposerDraft(conversationId: string, changes: Partial<ComposerDraft>): void {
  saveDraft(getActiveKey(conversationId), { ...getComposerDraft(conversationId), ...changes });
}

export function clearComposerDraft(conversationId: string): void {
  clearDraft(getActiveKey(conversationId));
}

/** Erases both the unsent message and the edit. */
export function deleteComposerDrafts(conversationId: string): void {
  clearDraft(getEditKey(conversationId));
  clearDraft(getMessageKey(conversationId));
}

export function startReply(message: Message): void {
  clearDraft(getEditKey(message.conversationId));
  updateComposerDraft(message.conversationId, { replyTo: summarizeMessage(message) });
}

export function startEdit(message: Message): void {
  saveDraft(getEditKey(message.conversationId), {
    ...EMPTY_DRAFT,
    text: message.text,
    mentionedUsers: message.mentions.flatMap(({ user }) => (user ? [user] : [])),
    editedMessage: message,
  } satisfies ComposerDraft);
}

/** Ends the edit of `message`, if that is the one being edited. */
export function cancelEdit({ id, conversationId }: Message): void {
  if (getComposerDraft(conversationId).editedMessage?.id === id) clearComposerDraft(conversationId);
}
