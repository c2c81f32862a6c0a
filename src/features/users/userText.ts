import moment from 'moment';

import type { Schemas } from '@/api';
import { getFormatters, i18n } from '@/i18n';
import { foldText } from '@/lib/text';

// Older times are formatted as a date, which takes a preposition.
const MAX_RELATIVE_DAY_COUNT = 5;

type NamedUser = Pick<Schemas['UserSummary'], 'displayName' | 'isDeleted'>;

export function formatUserName(user: NamedUser): string {
  return user.isDeleted ? i18n.t('deletedUser') : user.displayName;
}

export function formatFirstName(user: NamedUser): string {
  return user.isDeleted ? formatUserName(user) : user.displayName.replace(/\s.*/, '');
}

export function formatLastActive(lastActiveAt: string): string {
  const { formatDate, formatRelativeTime } = getFormatters();
  return moment().diff(lastActiveAt, 'days') <= MAX_RELATIVE_DAY_COUNT
    ? i18n.t('community:lastActive', { time: formatRelativeTime(lastActiveAt) })
    : i18n.t('community:lastActiveOn', { date: formatDate(lastActiveAt) });
}

/** Whether `name` contains every word of `searchText`, ignoring accents and case. */
export function matchesName(name: string, searchText: string): boolean {
  const foldedName = foldText(name);
  return foldText(searchText)
    .split(' ')
    .every((word) => foldedName.includes(word));
}
