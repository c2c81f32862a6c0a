import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoneState } from '@/components/ui';

export function ListingGoneState(): ReactElement {
  const { t } = useTranslation('listings');
  return <GoneState title={t('detail.goneTitle')} message={t('detail.goneMessage')} />;
}
