import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import { useServices } from '@/services';

import { startNearMe, stopNearMe, useNearMeStore } from '../store/nearMeStore';

export function NearMeChip(): ReactElement {
  const { t } = useTranslation('nearMe');
  const { location } = useServices();
  const { status } = useNearMeStore();
  return (
    <Chip
      tone="accent"
      icon="navigate"
      label={t('label')}
      selected={status !== 'off'}
      loading={status === 'locating'}
      onPress={status === 'off' ? () => void startNearMe(location) : stopNearMe}
    />
  );
}
