import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function ErrorState({ error, onRetry, compact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      compact={compact}
      icon="cloud-offline-outline"
      tone="error"
      title={t('errorTitle')}
      message={message}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
