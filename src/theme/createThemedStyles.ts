import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import type { ColorScheme } from './colors';
import { useTheme, type Theme } from './useTheme';

/** Returns a hook for a style sheet that is built once for each color scheme. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= buildStyles(theme));
  }
}
