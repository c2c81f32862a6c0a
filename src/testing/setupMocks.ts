import { configureReanimatedLogger, ReanimatedLogLevel, setUpTests } from 'react-native-reanimated';

import { FakeWebSocket } from './chat/FakeWebSocket';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList sets state one frame after its first layout, which is outside every act() scope.
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad', () => {
  const hooks = jest.requireActual('@shopify/flash-list/dist/recyclerview/hooks/useOnLoad');
  return {
    ...hooks,
    useOnListLoad: (manager: object, onLoad?: (info: { elapsedTimeInMs: number }) => void) =>
      hooks.useOnLoad(manager, () => {
        Object.assign(manager, { isFirstPaintOnUiComplete: true });
        onLoad?.({ elapsedTimeInMs: 0 });
      }),
  };
});

// The test renderer has no native view that could receive a command.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock('expo-localization', () => {
  const localization = jest.requireActual('expo-localization');
  return { ...localization, getLocales: jest.fn(localization.getLocales) };
});

// Testing Library would count a hidden icon's glyph as part of its control's accessible name.
jest.mock('@react-native-vector-icons/ionicons', () => ({ Ionicons: 'Ionicons' }));

jest.mock('expo-audio', () => {
  const { useState } = jest.requireActual('react');
  const createPlayer = () => ({ play: jest.fn(), seekTo: jest.fn() });
  return { setAudioModeAsync: jest.fn(), useAudioPlayer: jest.fn(() => useState(createPlayer)[0]) };
});

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

Object.assign(globalThis, { WebSocket: FakeWebSocket });

setUpTests();

// @gorhom/bottom-sheet triggers a Reanimated warning about dependency arrays on every render.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// The test renderer has no native view handles, which every sheet's scroll view reports.
const { warn } = console;
console.warn = (...messages: unknown[]) => {
  if (messages[0] !== "Couldn't find the scrollable node handle id!") warn(...messages);
};

// The worklets mock schedules a frame on a real timer, which must run before the teardown.
afterAll(async () => {
  jest.useRealTimers();
  await new Promise((resolve) => setTimeout(resolve));
});
