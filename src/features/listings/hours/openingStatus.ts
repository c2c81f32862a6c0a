import type { Hours, ListingSummary } from '../types';
import {
  getIsoWeekday,
  getMinuteOfWeek,
  MINUTES_PER_DAY,
  MINUTES_PER_WEEK,
  parseMinuteOfDay,
} from './weekTime';

/** `closesAt` and `opensAt` are minutes since midnight in the listing's time zone. */
export type OpeningStatus =
  | { kind: 'unknown' | 'byAppointment' | 'openAllDay' }
  | { kind: 'open'; closesAt: number }
  | { kind: 'closed'; opensAt: number; isoWeekday: number; dayOffset: number };

/** Minutes since this week's Monday 00:00; `end` is exclusive. */
interface MinuteRange {
  start: number;
  end: number;
}

/** The open ranges of the previous, current and next week, in order, with adjacent ones merged. */
function listOpenRanges({ intervals }: Hours): MinuteRange[] {
  const ranges = [-MINUTES_PER_WEEK, 0, MINUTES_PER_WEEK]
    .flatMap((weekStart) =>
      intervals.map(({ day, opens, closes }) => {
        const dayStart = weekStart + (day - 1) * MINUTES_PER_DAY;
        const closingDayStart = closes > opens ? dayStart : dayStart + MINUTES_PER_DAY;
        return {
          start: dayStart + parseMinuteOfDay(opens),
          end: closingDayStart + parseMinuteOfDay(closes),
        };
      }),
    )
    .sort((first, second) => first.start - second.start);

  const mergedRanges: MinuteRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange?.end === range.start) previousRange.end = range.end;
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

export function getOpeningStatus(
  { hours, timeZone }: Pick<ListingSummary, 'hours' | 'timeZone'>,
  timestamp: number,
): OpeningStatus {
  if (!hours) return { kind: 'unknown' };
  const now = getMinuteOfWeek(timestamp, timeZone);
  if (now === null) return { kind: 'unknown' };

  const range = listOpenRanges(hours).find(({ end }) => end > now);
  if (!range) return { kind: hours.byAppointment ? 'byAppointment' : 'unknown' };

  if (range.start > now) {
    return {
      kind: 'closed',
      opensAt: range.start % MINUTES_PER_DAY,
      isoWeekday: getIsoWeekday(range.start),
      dayOffset: Math.floor(range.start / MINUTES_PER_DAY) - Math.floor(now / MINUTES_PER_DAY),
    };
  }
  if (range.end - now >= MINUTES_PER_DAY) return { kind: 'openAllDay' };
  return { kind: 'open', closesAt: range.end % MINUTES_PER_DAY };
}
