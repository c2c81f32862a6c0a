import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { Coordinates } from '@/lib/coordinates';
import { createThemedStyles, spacing } from '@/theme';

import { NEIGHBORHOOD_ZOOM, STREET_ZOOM } from '../camera';
import { CenterPin } from './CenterPin';
import { MapSurface } from './MapSurface';
import type { PinAppearance } from './PinDisc';

interface MapThumbnailProps extends PinAppearance {
  coordinates: Coordinates;
  approximate?: boolean;
}

/** A small map without gestures, centered on one pin. */
export function MapThumbnail({
  coordinates: { lat, lng },
  ...pinProps
}: MapThumbnailProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const zoom = pinProps.approximate ? NEIGHBORHOOD_ZOOM : STREET_ZOOM;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  return (
    <View style={styles.frame}>
      <MapSurface
        camera={camera}
        interactive={false}
        overlay={<CenterPin {...pinProps} />}
        renderFailure={() => (
          <View style={styles.failure}>
            <Icon name="map-outline" size={28} color="foregroundSecondary" />
            <Text variant="caption" color="foregroundSecondary" align="center">
              {t('failureTitle')}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { height: 140, backgroundColor: colors.field },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
}));
