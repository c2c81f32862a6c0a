import type { History } from '../client/history';
import type { OutboxEntry } from '../client/outboxEntries';
import type { Message, UnreadState } from '../types';

const MAX_RUN_GAP_MS = 5 * 60_000;

/** One row of a chat. Its fields compare by identity, so an unchanged row does not render. */
export interface TimelineItem {
  message: Message;
  /** The latest unacknowledged send, edit or delete of the message. */
  entry: OutboxEntry | undefined;
  isOwn: boolean;
  isRead: boolean;
  startsDay: boolean;
  startsUnread: boolean;
  /** A run is a sequence of messages from one sender, drawn as one block. */
  startsRun: boolean;
  endsRun: boolean;
}

interface TimelineInput {
  userId: string;
  history: History | undefined;
  entries: OutboxEntry[];
  /** The unread state at the moment when the chat was opened. */
  initialUnread: UnreadState | undefined;
}

function isSameDay(first: Message, second: Message): boolean {
  return new Date(first.createdAt).toDateString() === new Date(second.createdAt).toDateString();
}

function isSameRun(first: Message, second: Message): boolean {
  const gapMs = Date.parse(second.createdAt) - Date.parse(first.createdAt);
  return first.senderId === second.senderId && gapMs <= MAX_RUN_GAP_MS;
}

/** A failed edit keeps its text on screen for a retry. A failed delete shows the message again. */
function applyEntry(message: Message, entry: OutboxEntry | undefined): Message {
  const isFailedDelete = entry?.frame.type === 'message.delete' && entry.status === 'failed';
  return entry && !isFailedDelete ? entry.message : message;
}

/** Undefined once the user has answered, or while earlier unread messages may not be loaded. */
function findFirstUnread(input: TimelineInput): Message | undefined {
  const { userId, history, entries, initialUnread } = input;
  if (!history || !initialUnread?.count) return undefined;
  const { count, readSequence, throughSequence } = initialUnread;
  const hasAnswered =
    entries.some(({ frame, status }) => frame.type === 'message.send' && status === 'sending') ||
    history.messages.some(
      ({ senderId, sequence }) => senderId === userId && sequence > throughSequence,
    );
  if (hasAnswered) return undefined;

  const candidates = history.messages.filter(
    ({ senderId, sequence, state }) =>
      senderId !== userId &&
      state === 'sent' &&
      sequence > readSequence &&
      sequence <= throughSequence,
  );
  return candidates.at(-count);
}

export function buildTimeline(input: TimelineInput): TimelineItem[] {
  const { userId, history, entries } = input;
  const committedMessages = history?.messages ?? [];
  const unsentEntries = entries.filter(
    ({ frame }) =>
      frame.type === 'message.send' && !committedMessages.some(({ id }) => id === frame.id),
  );
  const changeEntries = entries.filter(({ frame }) => frame.type !== 'message.send');
  const entriesByMessageId = new Map(
    [...unsentEntries, ...changeEntries].map((entry) => [entry.message.id, entry]),
  );
  const firstUnread = findFirstUnread(input);

  const items: TimelineItem[] = [];
  for (const message of [...committedMessages, ...unsentEntries.map((entry) => entry.message)]) {
    const previous = items.at(-1);
    const entry = entriesByMessageId.get(message.id);
    const isOwn = message.senderId === userId;
    const startsDay = !previous || !isSameDay(previous.message, message);
    const startsUnread = message === firstUnread;
    const startsRun = startsDay || startsUnread || !isSameRun(previous.message, message);
    if (previous) previous.endsRun = startsRun;

    items.push({
      message: applyEntry(message, entry),
      entry,
      isOwn,
      isRead: isOwn && !entry && message.sequence <= (history?.peerReadSequence ?? 0),
      startsDay,
      startsUnread,
      startsRun,
      endsRun: true,
    });
  }

  // A row's height depends on its predecessor. The oldest loaded message is withheld until that is
  // known, so that no displayed row changes height when an older page arrives.
  const isPredecessorUnknown = Boolean(history?.olderCursor) && committedMessages.length > 1;
  return isPredecessorUnknown ? items.slice(1) : items;
}
