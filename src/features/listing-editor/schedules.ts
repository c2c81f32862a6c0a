import type { Schemas } from '@/api';
import { ISO_WEEKDAYS } from '@/features/listings';

type OpeningInterval = Schemas['OpeningInterval'];

export type TimeRange = Omit<OpeningInterval, 'day'>;

/** The ISO weekdays that share the same opening times. A day belongs to at most one schedule. */
export interface Schedule {
  days: number[];
  ranges: TimeRange[];
}

export const MAX_RANGES_PER_DAY = 4;

const WORKDAYS = [1, 2, 3, 4, 5];
const DEFAULT_RANGE: TimeRange = { opens: '09:00', closes: '17:00' };
const ALL_DAY_RANGE: TimeRange = { opens: '00:00', closes: '00:00' };

export function groupIntervals(intervals: OpeningInterval[]): Schedule[] {
  const schedulesByRanges = new Map<string, Schedule>();
  for (const day of ISO_WEEKDAYS) {
    const ranges = intervals
      .filter((interval) => interval.day === day)
      .map(({ opens, closes }) => ({ opens, closes }))
      .sort((left, right) => left.opens.localeCompare(right.opens));
    if (ranges.length === 0) continue;
    const key = JSON.stringify(ranges);
    const earlierDays = schedulesByRanges.get(key)?.days ?? [];
    schedulesByRanges.set(key, { days: [...earlierDays, day], ranges });
  }
  return [...schedulesByRanges.values()];
}

export function expandSchedules(schedules: Schedule[]): OpeningInterval[] {
  return ISO_WEEKDAYS.flatMap((day) => {
    const ranges = schedules.find((schedule) => schedule.days.includes(day))?.ranges ?? [];
    return ranges.map((range) => ({ day, ...range }));
  });
}

export function getClosedDays(schedules: Schedule[]): number[] {
  return ISO_WEEKDAYS.filter((day) => schedules.every((schedule) => !schedule.days.includes(day)));
}

/** The first schedule covers Monday to Friday, and each later one the first closed day. */
export function addSchedule(schedules: Schedule[]): Schedule[] {
  const days = schedules.length === 0 ? WORKDAYS : getClosedDays(schedules).slice(0, 1);
  return [...schedules, { days, ranges: [DEFAULT_RANGE] }];
}

/** Toggles `day` in one schedule, and removes it from all others. */
export function toggleDay(schedules: Schedule[], scheduleIndex: number, day: number): Schedule[] {
  return schedules.map((schedule, index) => {
    const otherDays = schedule.days.filter((scheduleDay) => scheduleDay !== day);
    const isAdded = index === scheduleIndex && !schedule.days.includes(day);
    return { ...schedule, days: isAdded ? [...otherDays, day].sort() : otherDays };
  });
}

export function isOpenAllDay({ ranges }: Schedule): boolean {
  return ranges.some(
    ({ opens, closes }) => opens === ALL_DAY_RANGE.opens && closes === ALL_DAY_RANGE.closes,
  );
}

export function setOpenAllDay(schedule: Schedule, isAllDay: boolean): Schedule {
  return { ...schedule, ranges: [isAllDay ? ALL_DAY_RANGE : DEFAULT_RANGE] };
}

function addHours(time: string, hourCount: number): string {
  const hour = (Number(time.slice(0, 2)) + hourCount) % 24;
  return String(hour).padStart(2, '0') + time.slice(2);
}

/** Appends a range that starts one hour after the last one closes. */
export function addRange(schedule: Schedule): Schedule {
  const { closes } = schedule.ranges.at(-1) ?? DEFAULT_RANGE;
  const range = { opens: addHours(closes, 1), closes: addHours(closes, 4) };
  return { ...schedule, ranges: [...schedule.ranges, range] };
}

/** Replaces the item at `index`, or removes it when `replacement` is null. */
export function replaceItem<Item>(items: Item[], index: number, replacement: Item | null): Item[] {
  return [
    ...items.slice(0, index),
    ...(replacement ? [replacement] : []),
    ...items.slice(index + 1),
  ];
}
