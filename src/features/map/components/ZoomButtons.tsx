import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui';
import { MAX_MAP_ZOOM, type MapCamera } from '@/services/map';
import { spacing, useTheme } from '@/theme';

interface ZoomButtonsProps {
  camera: MapCamera;
  onChange: (camera: MapCamera) => void;
}

export function ZoomButtons({
  camera: { center, zoom },
  onChange,
}: ZoomButtonsProps): ReactElement {
  const { t } = useTranslation('map');
  const { shadows } = useTheme();
  return (
    <View style={styles.buttons}>
      <IconButton
        icon="add"
        label={t('zoomIn')}
        onPress={() => onChange({ center, zoom: Math.min(zoom + 1, MAX_MAP_ZOOM) })}
        style={shadows.card}
      />
      <IconButton
        icon="remove"
        label={t('zoomOut')}
        onPress={() => onChange({ center, zoom: Math.max(zoom - 1, 0) })}
        style={shadows.card}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.md, right: spacing.lg, gap: spacing.sm },
});
