import './momentLocales';

import moment, { type Moment } from 'moment';

import { i18n } from './instance';
import type { Language } from './languages';

/** An ISO 8601 string, milliseconds since the epoch, or a Date. */
type Timestamp = string | number | Date;

export interface DateFormatters {
  /** "June 3, 2026" */
  formatDate: (timestamp: Timestamp) => string;
  /** "June 2026" */
  formatMonthYear: (timestamp: Timestamp) => string;
  /** "3:04 PM" */
  formatTime: (timestamp: Timestamp) => string;
  /** "Jun 3, 2026 3:04 PM" */
  formatDateTime: (timestamp: Timestamp) => string;
  /** "2 AM", "9:30 PM" or "19:00", from minutes since midnight. */
  formatTimeOfDay: (minuteOfDay: number) => string;
  /** "Monday" or "Mon"; `isoWeekday` is 1 for Monday through 7 for Sunday. */
  formatWeekday: (isoWeekday: number, width?: 'long' | 'short') => string;
  /** "just now", "5 min ago", "yesterday", then "Jun 3". */
  formatRelativeTime: (timestamp: Timestamp) => string;
  /** "Today", "Yesterday", "Tuesday", then "Jun 3". */
  formatDay: (timestamp: Timestamp) => string;
  /** The time for today, otherwise as `formatDay`. */
  formatTimeOrDay: (timestamp: Timestamp) => string;
}

const DAYS_PER_WEEK = 7;

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function countCalendarDaysSince(timestamp: Timestamp): number {
  return moment().startOf('day').diff(moment(timestamp).startOf('day'), 'days');
}

export function createDateFormatters(language: Language): DateFormatters {
  const t = i18n.getFixedT(language, 'common');

  function createMoment(timestamp?: Timestamp): Moment {
    return moment(timestamp).locale(language);
  }

  function formatTime(timestamp: Timestamp): string {
    return createMoment(timestamp).format('LT');
  }

  function formatShortDate(timestamp: Timestamp): string {
    const date = createMoment(timestamp);
    if (!date.isSame(moment(), 'year')) return date.format('ll');
    return date.format(language === 'en' ? 'MMM D' : 'D MMM');
  }

  function formatTimeOfDay(minuteOfDay: number): string {
    const time = moment.utc(0).add(minuteOfDay, 'minutes').locale(language);
    return time.format(language === 'en' && time.minutes() === 0 ? 'h A' : 'LT');
  }

  function formatWeekday(isoWeekday: number, width: 'long' | 'short' = 'long'): string {
    const date = createMoment().isoWeekday(isoWeekday);
    return capitalizeText(date.format(width === 'long' ? 'dddd' : 'ddd'));
  }

  function formatRelativeTime(timestamp: Timestamp): string {
    const minuteCount = moment().diff(timestamp, 'minutes');
    const hourCount = moment().diff(timestamp, 'hours');
    const dayCount = countCalendarDaysSince(timestamp);
    if (minuteCount < 1) return t('dates.justNow');
    if (hourCount < 1) return t('dates.minutesAgo', { count: minuteCount });
    if (hourCount < 24 || dayCount === 0) return t('dates.hoursAgo', { count: hourCount });
    if (dayCount < DAYS_PER_WEEK) return t('dates.daysAgo', { count: dayCount });
    return formatShortDate(timestamp);
  }

  function formatDay(timestamp: Timestamp): string {
    const dayCount = countCalendarDaysSince(timestamp);
    if (dayCount === 0) return t('dates.today');
    if (dayCount === 1) return t('dates.yesterday');
    if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) return formatShortDate(timestamp);
    return formatWeekday(moment(timestamp).isoWeekday());
  }

  return {
    formatDate: (timestamp) => createMoment(timestamp).format('LL'),
    formatMonthYear: (timestamp) => createMoment(timestamp).format('MMMM YYYY'),
    formatTime,
    formatDateTime: (timestamp) => createMoment(timestamp).format('lll'),
    formatTimeOfDay,
    formatWeekday,
    formatRelativeTime,
    formatDay,
    formatTimeOrDay: (timestamp) =>
      countCalendarDaysSince(timestamp) === 0 ? formatTime(timestamp) : formatDay(timestamp),
  };
}
