import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { useFormatters } from '@/i18n';
import { brandColors, radii, spacing } from '@/theme';

import { PIN_SIZE, PinDisc, usePinStyles, type PinAppearance } from './PinDisc';

const SELECTED_PIN_SIZE = 50;
const HALO_ALPHA = '40';

interface PinButtonProps extends PinAppearance {
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function PinButton({ label, selected, onPress, icon, color }: PinButtonProps): ReactElement {
  return (
    <PressableScale
      haptic
      aria-label={label}
      aria-selected={selected}
      onPress={onPress}
      style={[
        styles.halo,
        selected && { padding: spacing.sm, backgroundColor: color + HALO_ALPHA },
      ]}
    >
      <PinDisc icon={icon} color={color} size={selected ? SELECTED_PIN_SIZE : PIN_SIZE} />
    </PressableScale>
  );
}

export function ClusterButton({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('map');
  const pinStyles = usePinStyles();
  const total = useFormatters().formatNumber(count);
  return (
    <PressableScale
      haptic
      aria-label={t('cluster', { total })}
      onPress={onPress}
      style={[styles.halo, styles.clusterHalo]}
    >
      <View style={[pinStyles.disc, styles.cluster]}>
        <Text variant="bodyStrong" color="onScrim" maxFontSizeMultiplier={1.3}>
          {total}
        </Text>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  halo: { padding: spacing.xs, borderRadius: radii.pill },
  clusterHalo: { backgroundColor: brandColors.blue + HALO_ALPHA },
  cluster: {
    minWidth: PIN_SIZE,
    minHeight: PIN_SIZE,
    paddingHorizontal: 6,
    backgroundColor: brandColors.navy,
  },
});
