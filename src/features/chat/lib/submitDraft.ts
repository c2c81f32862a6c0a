import type { CurrentUser } from '@/api';
import { showToast } from '@/components/ui';
import { i18n } from '@/i18n';
import { findLinks } from '@/lib/links';
import { countCharacters, normalizeText } from '@/lib/text';

import { getChatClient } from '../store/chatClientStore';
import {
  clearComposerDraft,
  getComposerDraft,
  updateComposerDraft,
  type ComposerDraft,
} from '../store/composerDrafts';
import type { UserSummary } from '../types';

export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_IMAGE_COUNT = 4;

export function summarizeUser({ id, displayName, photoUrl, isOwner }: CurrentUser): UserSummary {
  return { id, displayName, photoUrl, isOwner, isDeleted: false };
}

/** The draft's first link, unless the user removed its preview. */
export function getPreviewUrl({ text, dismissedLink }: ComposerDraft): string | undefined {
  const [link] = findLinks(text);
  return link?.text === dismissedLink ? undefined : link?.text;
}

export function isDraftSendable({ text, images, editedMessage }: ComposerDraft): boolean {
  const characterCount = countCharacters(text);
  const hasImages = (editedMessage?.images ?? images).length > 0;
  return (characterCount > 0 || hasImages) && characterCount <= MAX_MESSAGE_LENGTH;
}

/** Moves the conversation's draft to the outbox. The draft returns when that fails. */
export async function submitDraft(conversationId: string, user: CurrentUser): Promise<void> {
  const commands = getChatClient()?.commands;
  const draft = getComposerDraft(conversationId);
  if (!commands || !isDraftSendable(draft)) return;

  const { mentionedUsers, images, replyTo, editedMessage } = draft;
  const text = normalizeText(draft.text);
  const content = { text, mentionedUsers, previewUrl: getPreviewUrl(draft) };
  clearComposerDraft(conversationId);
  if (editedMessage) {
    if (text !== editedMessage.text) commands.editMessage(editedMessage, content);
    return;
  }

  try {
    const sender = summarizeUser(user);
    await commands.sendMessage({ ...content, conversationId, sender, images, replyTo });
  } catch {
    updateComposerDraft(conversationId, draft);
    showToast({ tone: 'error', message: i18n.t('chat:errors.photoNotSaved') });
  }
}
