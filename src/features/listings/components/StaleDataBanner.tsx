import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/api';
import { Banner, OfflineBanner } from '@/components/ui';

interface StaleDataBannerProps {
  query: { isError: boolean; isFetchNextPageError?: boolean; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** Says that the content on screen is cached: the device is offline, or its request failed. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation(['listings', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner style={style} />;
  if (!query.isError || query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('unreachable')}
      action={{ label: t('common:actions.retry'), onPress: query.refetch }}
      style={style}
    />
  );
}
