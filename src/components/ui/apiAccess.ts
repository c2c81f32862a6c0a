import { onlineManager, type QueryObserverBaseResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { i18n } from '@/i18n';

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function getFileSource(uri: string): { uri: string } {
  return { uri };
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : i18n.t('errors.unexpected');
}

export function getLoadError(
  query: Pick<QueryObserverBaseResult, 'data' | 'error' | 'fetchStatus'>,
): Error | null {
  return query.fetchStatus === 'paused' ? new Error(i18n.t('errors.network')) : query.error;
}
