import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui';
import { createThemedStyles, radii } from '@/theme';

export const PIN_SIZE = 38;

export interface PinAppearance {
  icon: IconName;
  color: string;
}

export function PinDisc({
  icon,
  color,
  size = PIN_SIZE,
}: PinAppearance & { size?: number }): ReactElement {
  const styles = usePinStyles();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={size * 0.46} color="onScrim" />
    </View>
  );
}

export const usePinStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.onScrim,
    boxShadow: '0px 2px 4px rgba(7, 15, 36, 0.3)',
  },
}));
