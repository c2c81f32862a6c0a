import { useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearanceStore';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  shadows: Record<'card' | 'raised' | 'accent', { boxShadow: string }>;
}

const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: colorsByScheme.light,
    shadows: {
      card: { boxShadow: '0px 4px 14px rgba(11, 22, 51, 0.06)' },
      raised: { boxShadow: '0px 10px 30px rgba(11, 22, 51, 0.2)' },
      accent: { boxShadow: '0px 3px 10px rgba(23, 70, 200, 0.28)' },
    },
  },
  dark: {
    scheme: 'dark',
    colors: colorsByScheme.dark,
    shadows: {
      card: { boxShadow: '0px 4px 14px rgba(0, 0, 0, 0.25)' },
      raised: { boxShadow: '0px 10px 30px rgba(0, 0, 0, 0.6)' },
      accent: { boxShadow: '0px 3px 10px rgba(0, 0, 0, 0.4)' },
    },
  },
};

export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppearanceStore((state) => state.appearance);
  return themes[appearance === 'system' ? systemScheme : appearance];
}
