// The package's index would bundle all 18 font files, so each weight is imported by its path.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';

import { useAppearanceStore } from './appearanceStore';
import { fontFamilies } from './typography';

const fontSources = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
  [fontFamilies.bold]: Inter_700Bold,
  [fontFamilies.extrabold]: Inter_800ExtraBold,
};

/** Loads the fonts and the stored appearance. After a font error the system font is used. */
export function useThemeReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isAppearanceHydrated = useAppearanceStore((state) => state.isHydrated);
  return isAppearanceHydrated && (areFontsLoaded || fontError !== null);
}
