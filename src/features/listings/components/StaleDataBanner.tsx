import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api';
import { Banner, OfflineBanner } from '@/components/ui';

interface StaleDataBannerProps {
  query: { isError: boolean; isFetchNextPageError?: boolean; refetch: () => unknown };
}

/** Says that the listings on screen are cached: the device is offline, or their request failed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation(['listings', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineBanner />;
  if (!query.isError || query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={t('unreachable')}
      action={{ label: t('common:actions.retry'), onPress: query.refetch }}
    />
  );
}
