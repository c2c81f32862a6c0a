import { buildMessage, CONVERSATION_ID, OWN_USER } from '@/testing/builders/chat';
import { buildUserSummary } from '@/testing/builders/common';

import { createSendEntry } from '../client/outboxEntries';
import type { Message } from '../types';
import { findLinks, getLinkHost } from './links';
import {
  filterMentionCandidates,
  findMentionQuery,
  insertMention,
  locateMentions,
} from './mentions';
import { formatMessageText } from './messageText';
import { buildTimeline } from './timeline';

const nadege = buildUserSummary({ id: 'nadege', displayName: 'Nadège Saint-Louis' });

describe('mentions', () => {
  test.each([
    { text: '@', expectedSearchText: '' },
    { text: 'Mèsi @Nadège Sa', expectedSearchText: 'Nadège Sa' },
    { text: 'rose@example.com', expectedSearchText: undefined },
    { text: 'Meet @ 5', expectedSearchText: undefined },
  ])('the query in "$text" is $expectedSearchText', ({ text, expectedSearchText }) => {
    expect(findMentionQuery(text, text.length)?.searchText).toBe(expectedSearchText);
  });

  test.each(['nadege', 'NADÈ', 'louis', 'nadege saint l'])('"%s" offers Nadège', (searchText) => {
    expect(filterMentionCandidates([OWN_USER, nadege], searchText)).toEqual([nadege]);
  });

  test('a completed mention offers nobody', () => {
    expect(filterMentionCandidates([nadege], 'Nadège Saint-Louis ')).toEqual([]);
  });

  test('a mention is inserted at the cursor', () => {
    const text = 'Ask @na today';

    expect(insertMention(text, findMentionQuery(text, 7)!, nadege)).toBe(
      'Ask @Nadège Saint-Louis today',
    );
  });

  test('the longest matching name is the mentioned one', () => {
    const namesake = buildUserSummary({ displayName: 'Nadège' });

    expect(locateMentions('🎺 @Nadège Saint-Louis', [namesake, nadege])).toEqual([
      { start: 3, end: 22, user: nadege },
    ]);
  });

  test('a mention of a deleted account shows "Deleted user"', () => {
    const user = buildUserSummary({ displayName: '', isDeleted: true });
    const message = { text: 'Ask @ today', mentions: [{ start: 4, end: 5, user }] };

    expect(formatMessageText(message)).toBe('Ask @Deleted user today');
  });
});

describe('links', () => {
  test.each([
    { text: 'See https://example.com/menu.', expectedUrls: ['https://example.com/menu'] },
    { text: '(Www.example.com)', expectedUrls: ['https://Www.example.com'] },
    { text: 'Https://example.com/a_(b)!', expectedUrls: ['https://example.com/a_(b)'] },
    { text: 'ftp://example.com, https:// and www...', expectedUrls: [] },
  ])('"$text" links to $expectedUrls', ({ text, expectedUrls }) => {
    expect(findLinks(text).map(({ url }) => url)).toEqual(expectedUrls);
  });

  test('the host of a link excludes its credentials', () => {
    expect(getLinkHost('https://bank.example@www.other.example:8443/')).toBe('other.example');
  });
});

describe('timeline', () => {
  function buildItems(
    messages: Message[],
    overrides?: Partial<Parameters<typeof buildTimeline>[0]>,
  ) {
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

  test('a committed message whose ack is outstanding is shown once, as sent', () => {
    const message = buildMessage({ sender: OWN_USER });

    const items = buildItems([message], {
      entries: [createSendEntry(message.id, { ...message, images: [] })],
    });

    expect(items).toMatchObject([{ message, entry: undefined }]);
  });
});
