import type { Message, MessagePage, MessageSummary } from '../types';

/** The device's copy of a conversation, from `olderCursor` to the latest message. */
export interface History {
  /** Ascending by sequence. */
  messages: Message[];
  /** The `before` value of the next older page. Null when the first message is loaded. */
  olderCursor: number | null;
  /** Every change through this revision is applied. Later ones may be, with gaps. */
  syncedRevision: number;
  historyVersion: number;
  peerReadSequence: number;
}

export function summarizeMessage(message: Message): MessageSummary {
  const { id, sequence, sender, text, mentions, images, state, createdAt } = message;
  return { id, sequence, sender, text, mentions, imageCount: images.length, state, createdAt };
}

export function parseOlderCursor(page: MessagePage): number | null {
  return page.nextCursor === null ? null : Number(page.nextCursor);
}

export function createHistory(latestPage: MessagePage): History {
  return {
    messages: latestPage.items,
    olderCursor: parseOlderCursor(latestPage),
    syncedRevision: latestPage.throughRevision,
    historyVersion: latestPage.historyVersion,
    peerReadSequence: latestPage.peerReadSequence,
  };
}

/**
 * Keeps the highest revision of each message and refreshes the quotes of it. A message that is
 * older than the loaded range only refreshes quotes. Untouched messages keep their identity.
 */
export function mergeMessages(history: History, incomingMessages: Message[]): History {
  if (incomingMessages.length === 0) return history;

  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of incomingMessages) {
    const cachedRevision = messagesById.get(message.id)?.revision ?? 0;
    if (message.revision >= cachedRevision) messagesById.set(message.id, message);
  }

  const incomingIds = new Set(incomingMessages.map((message) => message.id));
  function refreshQuote(message: Message): Message {
    const original = message.replyTo && messagesById.get(message.replyTo.id);
    const isStale = original && incomingIds.has(original.id);
    return isStale ? { ...message, replyTo: summarizeMessage(original) } : message;
  }

  const messages = [...messagesById.values()]
    .filter((message) => message.sequence >= (history.olderCursor ?? 0))
    .map(refreshQuote)
    .sort((first, second) => first.sequence - second.sequence);
  return { ...history, messages };
}

/** Keeps the latest `messageCount` messages; the others load again as older pages. */
export function truncateHistory(history: History, messageCount: number): History {
  const messages = history.messages.slice(-messageCount);
  const [firstMessage] = messages;
  if (!firstMessage || messages.length === history.messages.length) return history;
  return { ...history, messages, olderCursor: firstMessage.sequence };
}
