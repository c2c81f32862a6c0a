import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient, type CurrentUser } from '@/api';
import { UiProvider } from '@/components/ui';
import { setLanguage, type Language } from '@/i18n';
import { ServicesContext, type Services } from '@/services';

import { buildCurrentUser } from './builders/common';
import { ROUTE_NAMES } from './routeNames';
import { createTestServices } from './services';
import { signInUser } from './session';

export interface RenderOptions {
  /** Defaults to `buildCurrentUser()`; null renders signed out. */
  currentUser?: CurrentUser | null;
  language?: Language;
  services?: Partial<Services>;
}

const TESTED_ROUTE_NAME = 'ScreenUnderTest';

const Stack = createNativeStackNavigator();

function EmptyScreen(): null {
  return null;
}

/** Sets the language and session that `options` describe, and returns the services. */
export async function applyRenderOptions({
  language = 'en',
  currentUser = buildCurrentUser({ language }),
  services,
}: RenderOptions): Promise<Services> {
  await setLanguage(language);
  if (currentUser) signInUser(currentUser);
  return { ...createTestServices(), ...services };
}

/** Renders `Screen` above the route "Tabs", in a stack whose other screens are empty. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const services = await applyRenderOptions(options);
  const navigation = createNavigationContainerRef<ParamListBase>();
  const initialState = { routes: [{ name: 'Tabs' }, { name: TESTED_ROUTE_NAME, params }] };

  const { unmount } = await render(
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer ref={navigation} initialState={initialState}>
            <UiProvider>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name={TESTED_ROUTE_NAME} component={Screen as ComponentType} />
                {ROUTE_NAMES.map((name) => (
                  <Stack.Screen key={name} name={name} component={EmptyScreen} />
                ))}
              </Stack.Navigator>
            </UiProvider>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>,
  );

  return {
    user: userEvent.setup(),
    services,
    navigation,
    unmount,
    getCurrentRoute: () => navigation.getCurrentRoute(),
  };
}

export function renderComponent(element: ReactElement, options?: RenderOptions) {
  return renderScreen(function ComponentUnderTest() {
    return element;
  }, options);
}

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(async () => onlineManager.setOnline(isOnline));
}
