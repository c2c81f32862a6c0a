import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from './colors';

type AppearancePreference = 'system' | ColorScheme;

interface AppearanceState {
  appearance: AppearancePreference;
  isHydrated: boolean;
  setAppearance: (appearance: AppearancePreference) => void;
}

export const useAppearanceStore = create<AppearanceState>()(
  persist(
    (set): AppearanceState => ({
      appearance: 'system',
      isHydrated: false,
      setAppearance: (appearance) => set({ appearance }),
    }),
    {
      name: 'appearance',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ appearance }) => ({ appearance }),
      // Runs after a failed read too, so unreadable storage cannot hold the splash screen.
      onRehydrateStorage: () => (): void => {
        useAppearanceStore.setState({ isHydrated: true });
      },
    },
  ),
);

// The system's own pickers, dialogs and navigation bar follow the preference too.
useAppearanceStore.subscribe(({ appearance }, previousState) => {
  if (appearance === previousState.appearance) return;
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
});
