export const MINUTES_PER_DAY = 24 * 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const WEEKDAY_ABBREVIATIONS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// Constructing an Intl.DateTimeFormat is slow on Hermes, and every card needs one.
const formatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

/** Converts the first "HH:MM" in `text` to minutes since midnight. */
export function parseMinuteOfDay(text: string): number {
  const [, hour, minute] = /(\d{1,2}):(\d{2})/.exec(text) ?? [];
  // Some engines format midnight as 24:00.
  return (Number(hour) % 24) * 60 + Number(minute);
}

/** Minutes since Monday 00:00 in `timeZone`, or null when the device lacks that time zone. */
export function getMinuteOfWeek(timestamp: number, timeZone: string): number | null {
  try {
    formatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  } catch {
    return null;
  }
  const text = formatsByTimeZone[timeZone].format(timestamp);
  const dayIndex = WEEKDAY_ABBREVIATIONS.findIndex((weekday) => text.includes(weekday));
  return dayIndex * MINUTES_PER_DAY + parseMinuteOfDay(text);
}

/** 1 for Monday through 7 for Sunday. `minuteOfWeek` may lie in a following week. */
export function getIsoWeekday(minuteOfWeek: number): number {
  return (Math.floor(minuteOfWeek / MINUTES_PER_DAY) % 7) + 1;
}
