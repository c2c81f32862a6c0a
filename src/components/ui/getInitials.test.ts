import { getInitials } from './getInitials';

test.each([
  ['Rose Saint-Fleur', 'RS'],
  ['  jean  marc   baptiste ', 'JB'],
  ['Nadège', 'N'],
  ['E\u0301lodie Pierre', 'ÉP'],
  ['🌺 Lovely', '🌺L'],
  ['', ''],
])('getInitials(%j) returns %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
