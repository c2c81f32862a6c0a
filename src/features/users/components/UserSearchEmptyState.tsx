import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryFallback, RowSkeletons } from '@/components/ui';

import type { UserSearch } from '../hooks/useUserSearch';

const MIN_SEARCH_LENGTH = 2;

/** A search without rows: too short, still waiting for the server, or without a match. */
export function UserSearchEmptyState({ search }: { search: UserSearch<unknown> }): ReactElement {
  const { t } = useTranslation('community');
  const { query, searchText, isAnswered } = search;
  const reason = searchText.length < MIN_SEARCH_LENGTH ? 'prompt' : 'empty';

  if (reason === 'empty' && !isAnswered) {
    return <QueryFallback query={{ ...query, data: undefined }} skeleton={<RowSkeletons />} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t(`search.${reason}Title`)}
      message={t(`search.${reason}Message`)}
    />
  );
}
