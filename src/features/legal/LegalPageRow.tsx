import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type IconName } from '@/components/ui';

import { openLegalPage, type LegalPage } from './legalPages';

const PAGE_ICONS: Record<LegalPage, IconName> = {
  terms: 'document-text-outline',
  privacy: 'lock-closed-outline',
  'community-standards': 'people-outline',
  'account-deletion': 'trash-outline',
};

interface LegalPageRowProps {
  page: LegalPage;
  subtitle?: string;
}

export function LegalPageRow({ page, subtitle }: LegalPageRowProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <ListRow
      icon={PAGE_ICONS[page]}
      title={t(`legal.${page}`)}
      subtitle={subtitle}
      onPress={() => openLegalPage(page)}
    />
  );
}
