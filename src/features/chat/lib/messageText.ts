import { formatUserName } from '@/features/users';
import { i18n } from '@/i18n';

import type { Mention, Message, MessageSummary } from '../types';
import { findLinks } from './links';

const MAX_EXCERPT_LENGTH = 32;

export interface TextSegment {
  text: string;
  url?: string;
  mention?: Mention;
}

function splitLinks(text: string): TextSegment[] {
  const links = findLinks(text);
  const segments = links.flatMap((link, index) => [
    { text: text.slice(links[index - 1]?.end, link.start) },
    { text: link.text, url: link.url },
  ]);
  return [...segments, { text: text.slice(links.at(-1)?.end) }];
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
