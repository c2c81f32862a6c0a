import { formatUserName } from '@/features/users';
import { i18n } from '@/i18n';
import { splitLinks, type LinkSegment } from '@/lib/links';

import type { Mention, Message, MessageSummary } from '../types';

const MAX_EXCERPT_LENGTH = 32;

export interface TextSegment extends LinkSegment {
  mention?: Mention;
}

/** A mention of a blocked user has no `user`. */
function formatMention({ user }: Mention): string {
  return `@${user ? formatUserName(user) : i18n.t('chat:unavailableUser')}`;
}

export function splitMessageText(message: Pick<Message, 'text' | 'mentions'>): TextSegment[] {
  const { text, mentions } = message;
  const segments = mentions.flatMap((mention, index) => [
    ...splitLinks(text.slice(mentions[index - 1]?.end, mention.start)),
    { text: formatMention(mention), mention },
  ]);
  return [...segments, ...splitLinks(text.slice(mentions.at(-1)?.end))].filter(
    (segment) => segment.text !== '',
  );
}

export function formatMessageText(message: Pick<Message, 'text' | 'mentions'>): string {
  return splitMessageText(message)
    .map((segment) => segment.text)
    .join('');
}

/** The start of the text, on one line. Empty for a message without text. */
export function formatMessageExcerpt(message: Message): string {
  const characters = [...formatMessageText(message).replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd();
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

/** One line that stands for a message in the list, a quote or a notification. */
export function formatMessagePreview(summary: MessageSummary): string {
  if (summary.state !== 'sent') return i18n.t(`chat:message.${summary.state}`);
  if (summary.text === '') return i18n.t('chat:message.photos', { count: summary.imageCount });
  return formatMessageText(summary).replace(/\s+/g, ' ');
}
