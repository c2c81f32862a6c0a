import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api';
import { Badge } from '@/components/ui';

/** Tells an author that reports or a moderator hid their content. */
export function HiddenBadge({ status }: { status: Schemas['ContentStatus'] }): ReactElement | null {
  const { t } = useTranslation('community');
  if (status !== 'hidden') return null;
  return <Badge tone="highlight" icon="eye-off" label={t('hiddenContent')} />;
}
