import type { Hours } from '../types';
import { getOpeningStatus } from './openingStatus';

const FRIDAY_NIGHT = [{ day: 5, opens: '18:00', closes: '02:00' }];
const MONDAY_SPLIT_SHIFT = [
  { day: 1, opens: '14:00', closes: '18:00' },
  { day: 1, opens: '09:00', closes: '12:00' },
];

// 1 June 2026 is a Monday.
function getStatusAt(time: string, intervals: Hours['intervals'], timeZone = 'America/New_York') {
  return getOpeningStatus(
    { hours: { byAppointment: false, intervals }, timeZone },
    Date.parse(time),
  );
}

test('Friday 18:00 to 02:00 is open on Saturday at 01:00', () => {
  expect(getStatusAt('2026-06-06T01:00-04:00', FRIDAY_NIGHT)).toEqual({
    kind: 'open',
    closesAt: 2 * 60,
  });
});

test('the first hour after midnight belongs to the new day', () => {
  expect(getStatusAt('2026-06-06T00:10-04:00', FRIDAY_NIGHT).kind).toBe('open');
});

test('at the closing minute the next opening is reported', () => {
  expect(getStatusAt('2026-06-06T02:00-04:00', FRIDAY_NIGHT)).toEqual({
    kind: 'closed',
    opensAt: 18 * 60,
    isoWeekday: 5,
    dayOffset: 6,
  });
});

test('a Sunday interval continues into Monday', () => {
  expect(
    getStatusAt('2026-06-01T01:00-04:00', [{ day: 7, opens: '20:00', closes: '03:00' }]).kind,
  ).toBe('open');
});

test.each([
  ['04:00', 'open'],
  ['15:00', 'closed'],
])('a Paris listing viewed from Miami at %s is %s', (miamiTime, expectedKind) => {
  expect(
    getStatusAt(`2026-06-01T${miamiTime}-04:00`, MONDAY_SPLIT_SHIFT, 'Europe/Paris').kind,
  ).toBe(expectedKind);
});

test.each([
  ['2026-03-02T13:30Z', 'closed'],
  ['2026-03-09T13:30Z', 'open'],
])('daylight saving time applies: at %s the listing is %s', (time, expectedKind) => {
  expect(getStatusAt(time, MONDAY_SPLIT_SHIFT).kind).toBe(expectedKind);
});

test('between two intervals the listing opens again the same day', () => {
  expect(getStatusAt('2026-06-01T13:00-04:00', MONDAY_SPLIT_SHIFT)).toMatchObject({
    opensAt: 14 * 60,
    dayOffset: 0,
  });
});

test('adjacent intervals close at the end of the last one', () => {
  const intervals = [
    { day: 1, opens: '18:00', closes: '00:00' },
    { day: 2, opens: '00:00', closes: '04:00' },
  ];

  expect(getStatusAt('2026-06-01T23:00-04:00', intervals)).toEqual({
    kind: 'open',
    closesAt: 4 * 60,
  });
});

test('a listing that never closes is open all day at the end of the week', () => {
  const intervals = [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, opens: '00:00', closes: '00:00' }));

  expect(getStatusAt('2026-06-07T23:59-04:00', intervals).kind).toBe('openAllDay');
});

test.each([
  [null, 'unknown'],
  [{ byAppointment: true, intervals: [] }, 'byAppointment'],
])('hours of %j are %s, not closed', (hours, expectedKind) => {
  expect(getOpeningStatus({ hours, timeZone: 'America/Port-au-Prince' }, 0).kind).toBe(
    expectedKind,
  );
});

test('a time zone that the device lacks gives an unknown status', () => {
  expect(getStatusAt('2026-06-01T10:00Z', MONDAY_SPLIT_SHIFT, 'America/Nowhere').kind).toBe(
    'unknown',
  );
});
