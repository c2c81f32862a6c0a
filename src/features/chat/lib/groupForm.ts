import { z } from 'zod';

import { ApiError, getErrorMessage } from '@/api';
import type { IconName } from '@/components/ui';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/lib/validation';

import type { GroupTopic, UserSummary } from '../types';

export const MAX_PARTICIPANT_COUNT = 256;
export const MAX_GROUP_NAME_LENGTH = 80;

export const GROUP_TOPICS = [
  'neighborhood',
  'industry',
  'interest',
] as const satisfies GroupTopic[];

export const TOPIC_ICONS: Record<GroupTopic, IconName> = {
  neighborhood: 'home',
  industry: 'briefcase',
  interest: 'sparkles',
};

export const groupSchema = z.object({
  name: createTextSchema({ min: 2, max: MAX_GROUP_NAME_LENGTH }),
  topic: z.enum(GROUP_TOPICS),
});

export type GroupValues = z.infer<typeof groupSchema>;

/** Names the refused invitees, whom the server reports by their index in the request. */
export function formatInviteError(error: unknown, invitees: UserSummary[]): string {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const names = invitees
    .filter((_user, index) => fieldErrors.some(({ field }) => field === `userIds[${index}]`))
    .map((user) => user.displayName);
  if (names.length === 0) return getErrorMessage(error);
  return i18n.t('chat:group.inviteRefused', { names: names.join(', '), count: names.length });
}
