import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '@/api';
import { ErrorBoundary } from '@/components/ui';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ServicesContext, type Services } from '@/services';
import { useThemeReady } from '@/theme';
import { useStartup } from '@/useStartup';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  services: Services;
}

export function App({ apiUrl, services }: AppProps): ReactElement | null {
  const isRestored = useStartup(apiUrl, services);
  const isThemeReady = useThemeReady();
  if (!isRestored || !isThemeReady) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary onError={SplashScreen.hide}>
            <AppNavigation onReady={SplashScreen.hide} />
          </ErrorBoundary>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
