import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { UiProvider } from '@/components/ui';
import { useTheme } from '@/theme';

import { RootNavigator } from './RootNavigator';

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.divider,
        notification: colors.favorite,
      },
    }),
    [colors, scheme],
  );
}

export function AppNavigation({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      <UiProvider>
        <RootNavigator />
      </UiProvider>
    </NavigationContainer>
  );
}
