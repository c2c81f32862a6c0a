import moment from 'moment';

import type { Schemas } from '@/api';
import type { requestConfirmation } from '@/components/ui';
import { formatUserName } from '@/features/users';
import { i18n } from '@/i18n';

const AGE_UNITS = ['years', 'months', 'days'] as const;

/** The account's age in its largest whole unit, or null when it is under a day. */
export function formatAccountAge(createdAt: string): string | null {
  for (const unit of AGE_UNITS) {
    const count = moment().diff(createdAt, unit);
    if (count > 0) return i18n.t(`moderation:accountAge.${unit}`, { count });
  }
  return null;
}

export function createSuspensionPrompt(
  user: Schemas['UserSummary'],
): Parameters<typeof requestConfirmation>[0] {
  return {
    title: i18n.t('moderation:suspension.title', { name: formatUserName(user) }),
    message: i18n.t('moderation:suspension.message'),
    confirmLabel: i18n.t('moderation:actions.suspend'),
    destructive: true,
  };
}
