import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { MAX_CONTROL_FONT_SCALE, useTheme, type ColorName } from '@/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color value from outside the theme. It takes precedence over `color`. */
  tint?: string;
  /** Grows with the system text size, to stay level with the first line of adjacent text. */
  scalesWithText?: boolean;
}

export function Icon({
  name,
  size = 20,
  color = 'foreground',
  tint,
  scalesWithText = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
    />
  );
}
