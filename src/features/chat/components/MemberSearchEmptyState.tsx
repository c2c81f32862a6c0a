import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function MemberSearchEmptyState({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation('chat');
  const reason = searchText.trim() === '' ? 'noContacts' : 'noMatch';
  return (
    <EmptyState
      icon="search-outline"
      title={t(`picker.${reason}.title`)}
      message={t(`picker.${reason}.message`)}
    />
  );
}
