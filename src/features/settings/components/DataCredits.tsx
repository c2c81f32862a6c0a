import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, openWebPage, RowGroup } from '@/components/ui';

const CREDITS = [
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'simpleMaps', name: 'SimpleMaps', url: 'https://simplemaps.com/data/world-cities' },
  { key: 'license', name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { key: 'map', name: 'Mapbox', url: 'https://www.mapbox.com/about/maps' },
] as const;

export function DataCredits(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <RowGroup title={t('about.credits')} footer={t('about.translations')}>
      {CREDITS.map(({ key, name, url }) => (
        <ListRow
          key={key}
          title={name}
          subtitle={t(`about.${key}`)}
          onPress={() => openWebPage(url)}
        />
      ))}
    </RowGroup>
  );
}
