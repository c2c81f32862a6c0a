import { buildMessage, CONVERSATION_ID, OWN_USER } from '@/testing/builders/chat';

import { createSendEntry } from '../client/outboxEntries';
import type { Message } from '../types';
import { buildTimeline } from './timeline';

function buildItems(messages: Message[], overrides?: Partial<Parameters<typeof buildTimeline>[0]>) {
  const history = {
    messages,
    olderCursor: null,
    syncedRevision: 0,
    historyVersion: 0,
    peerReadSequence: 0,
  };
  return buildTimeline({
    userId: OWN_USER.id,
    history,
    entries: [],
    initialUnread: undefined,
    ...overrides,
  });
}

test('a run ends at another sender or after five minutes', () => {
  const items = buildItems([
    buildMessage({ createdAt: '2026-06-03T12:00:00' }),
    buildMessage({ createdAt: '2026-06-03T12:05:00' }),
    buildMessage({ createdAt: '2026-06-03T12:11:00' }),
    buildMessage({ createdAt: '2026-06-03T12:11:00', sender: OWN_USER }),
  ]);

  expect(items.map(({ startsRun }) => startsRun)).toEqual([true, false, true, true]);
});

test('a day starts at local midnight', () => {
  const timestamps = ['2026-06-03T23:58:00', '2026-06-03T23:59:00', '2026-06-04T00:00:00'];

  const items = buildItems(timestamps.map((createdAt) => buildMessage({ createdAt })));

  expect(items.map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
});

test('the unread marker precedes the first unread message of another user', () => {
  const messages = [
    buildMessage({ sequence: 1 }),
    buildMessage({ sequence: 2, sender: OWN_USER }),
    buildMessage({ sequence: 3 }),
    buildMessage({ sequence: 4 }),
  ];
  const initialUnread = {
    conversationId: CONVERSATION_ID,
    count: 1,
    readSequence: 1,
    throughSequence: 3,
  };

  const items = buildItems(messages, { initialUnread });

  expect(items.map(({ startsUnread }) => startsUnread)).toEqual([false, false, true, false]);
});

test('an answer removes the unread marker', () => {
  const messages = [buildMessage({ sequence: 1 }), buildMessage({ sequence: 2, sender: OWN_USER })];
  const initialUnread = {
    conversationId: CONVERSATION_ID,
    count: 1,
    readSequence: 0,
    throughSequence: 1,
  };

  const items = buildItems(messages, { initialUnread });

  expect(items.map(({ startsUnread }) => startsUnread)).toEqual([false, false]);
});

test('a committed message whose ack is outstanding is shown once, as sent', () => {
  const message = buildMessage({ sender: OWN_USER });

  const items = buildItems([message], {
    entries: [createSendEntry(message.id, { ...message, images: [] })],
  });

  expect(items).toMatchObject([{ message, entry: undefined }]);
});
