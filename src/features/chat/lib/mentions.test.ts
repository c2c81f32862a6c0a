import { OWN_USER } from '@/testing/builders/chat';
import { buildUserSummary } from '@/testing/builders/common';

import {
  filterMentionCandidates,
  findMentionQuery,
  insertMention,
  locateMentions,
} from './mentions';
import { formatMessageText } from './messageText';

const nadege = buildUserSummary({ id: 'nadege', displayName: 'Nadège Saint-Louis' });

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
