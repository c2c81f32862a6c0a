import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api';
import { GoneState, QueryFallback, ScrollScreen, StackHeader } from '@/components/ui';

import { useReturnToMessages } from '../hooks/useReturnToMessages';

interface ConversationFallbackProps {
  query: UseQueryResult;
  skeleton: ReactElement;
}

/** The screen of a conversation that is loading, failed to load or is closed to the user. */
export function ConversationFallback({ query, skeleton }: ConversationFallbackProps): ReactElement {
  const { t } = useTranslation('chat');
  const returnToMessages = useReturnToMessages();
  return (
    <ScrollScreen header={<StackHeader />}>
      {isNotFoundError(query.error) ? (
        <GoneState title={t('gone.title')} message={t('gone.message')} onBack={returnToMessages} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </ScrollScreen>
  );
}
