import fc from 'fast-check';

import { ISO_WEEKDAYS } from '@/features/listings';

import { addRange, addSchedule, expandSchedules, groupIntervals, toggleDay } from './schedules';

const DAYTIME = { opens: '09:00', closes: '17:00' };
const NIGHT = { opens: '18:00', closes: '02:00' };

test('days with the same intervals share one schedule', () => {
  const intervals = [
    { day: 5, ...NIGHT },
    { day: 1, ...DAYTIME },
    { day: 5, ...DAYTIME },
    { day: 3, ...DAYTIME },
  ];

  expect(groupIntervals(intervals)).toEqual([
    { days: [1, 3], ranges: [DAYTIME] },
    { days: [5], ranges: [DAYTIME, NIGHT] },
  ]);
});

test('grouping and expanding preserves every interval', () => {
  const allIntervals = ISO_WEEKDAYS.flatMap((day) =>
    [DAYTIME, NIGHT].map((range) => ({ day, ...range })),
  );

  fc.assert(
    fc.property(fc.subarray(allIntervals), (intervals) => {
      expect(expandSchedules(groupIntervals(intervals))).toEqual(intervals);
    }),
    { seed: 1 },
  );
});

test('a second schedule starts with the first closed day', () => {
  const schedules = addSchedule(addSchedule([]));

  expect(schedules.map(({ days }) => days)).toEqual([[1, 2, 3, 4, 5], [6]]);
});

test('choosing a day moves it out of its other schedule', () => {
  const schedules = [
    { days: [4, 5], ranges: [DAYTIME] },
    { days: [6], ranges: [NIGHT] },
  ];

  expect(toggleDay(schedules, 1, 5).map(({ days }) => days)).toEqual([[4], [5, 6]]);
});

test('an added range wraps past midnight', () => {
  const schedule = addRange({ days: [5], ranges: [{ opens: '11:00', closes: '21:30' }] });

  expect(schedule.ranges[1]).toEqual({ opens: '22:30', closes: '01:30' });
});
