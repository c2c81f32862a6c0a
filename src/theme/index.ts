// Reanimated's own animations follow the same system setting.
export { useReducedMotion } from 'react-native-reanimated';

export { useAppearanceStore, type AppearancePreference } from './appearanceStore';
export { brandColors, categoryPalettes, type PaletteName } from './brandColors';
export { tones, type ColorName, type Colors, type ColorScheme, type Tone } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { getIdentityColor } from './identityColors';
export { radii, sizes, spacing } from './metrics';
export { fontFamilies, MAX_CONTROL_FONT_SCALE, typography, type TextVariant } from './typography';
export { useIsLargeText } from './useIsLargeText';
export { useTheme, type Theme } from './useTheme';
export { useThemeReady } from './useThemeReady';
