import { buildListingSummary } from '@/testing/builders/listings';

import { createSearchIndex } from './searchIndex';

const salon = buildListingSummary({
  id: 1,
  name: 'Bèl Très Studio',
  aliases: 'salon kwafe coiffeur hair nouyok',
});
const grill = buildListingSummary({
  id: 2,
  name: 'Avocado Grill & Chairs',
  neighborhood: null,
  city: 'Miami',
  region: 'Florida',
  metro: 'Miami',
  aliases: 'restaurant griot griyo',
});
const market = buildListingSummary({ id: 3, name: 'Makèt Flatbush' });
const index = createSearchIndex([salon, grill, market]);

test.each(['kwafè nouyok', 'coiffeur new york', 'hair flatbush', 'TRES bel', 'new-york stud'])(
  '"%s" finds the salon',
  (text) => {
    expect(index.searchListings(text).listings).toEqual([salon]);
  },
);

test.each(['"grill"', 'grill & avocado', 'grill% 🍗'])('symbols in %s are ignored', (text) => {
  expect(index.searchListings(text).listings).toEqual([grill]);
});

test.each([
  ['one of its words is missing', 'salon miami'],
  ['it only resembles a word', 'avoka'],
  ['it lies inside a word', 'ocado'],
])('a search finds nothing when %s', (_reason, text) => {
  expect(index.searchListings(text).listings).toEqual([]);
});

test('a name match ranks above a locality match', () => {
  expect(index.searchListings('flatbush').listings).toEqual([market, salon]);
});

test('a word that matches nothing is corrected', () => {
  expect(index.searchWithCorrection('griyo maimi')).toEqual({
    listings: [grill],
    correctedQuery: 'griyo miami',
  });
});

test('swapped letters are a likelier typo than two other edits', () => {
  const lunchIndex = createSearchIndex([buildListingSummary({ aliases: 'midi' }), grill]);

  expect(lunchIndex.searchWithCorrection('maimi').correctedQuery).toBe('miami');
});

test('words that match are not corrected', () => {
  expect(index.searchWithCorrection('Kwafè')).toEqual({ listings: [salon], correctedQuery: null });
});
