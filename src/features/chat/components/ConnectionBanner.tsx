import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api';
import { Banner } from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { spacing, useIsLargeText } from '@/theme';

import { useChatState } from '../store/chatClientStore';

// A reconnect that is shorter than this is not shown.
const DISPLAY_DELAY_MS = 3_000;

export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation(['chat', 'ui']);
  const isOnline = useIsOnline();
  const isLargeText = useIsLargeText();
  const isConnected = useChatState((state) => state.isConnected);
  const wasRecentlyConnected = useDebouncedValue(isConnected, DISPLAY_DELAY_MS);
  if (isOnline && (isConnected || wasRecentlyConnected)) return null;

  const status = isOnline ? t('status.connecting') : t('ui:offlineTitle');
  // The banner does not scroll, so with large text it leaves the explanation out.
  const text = isLargeText ? { message: status } : { title: status, message: t('status.queued') };
  return (
    <Banner
      {...text}
      tone={isOnline ? 'info' : 'warning'}
      icon={isOnline ? 'sync-outline' : 'cloud-offline-outline'}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
