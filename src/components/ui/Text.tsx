import type { ReactElement, Ref } from 'react';
import {
  Text as NativeText,
  type TextInstance,
  type TextProps as NativeTextProps,
} from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  ref?: Ref<TextInstance>;
}

// Large styles scale less than body text, as the platforms' own text styles do.
const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.75,
};

export function Text({
  variant = 'body',
  color = 'foreground',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
