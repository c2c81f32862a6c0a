import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark, WelcomePattern } from '@/components/ui';
import { brandColors, createThemedStyles, spacing } from '@/theme';

const MARK_SIZE = 80;

/** A fixed navy band behind the status bar, so that its text stays legible while scrolling. */
export function BrandStatusBar(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={{ height: insets.top, backgroundColor: brandColors.navy }}>
      {isFocused && <StatusBar style="light" />}
    </View>
  );
}

/** The tile pattern with the app's mark on its lower edge. It takes the height that is left. */
export function BrandHero(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <WelcomePattern style={StyleSheet.absoluteFill} />
      <View style={styles.mark}>
        <BrandMark variant="tile" size={MARK_SIZE} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    flexGrow: 1,
    minHeight: 96,
    marginBottom: MARK_SIZE / 2,
    backgroundColor: brandColors.navy,
  },
  mark: {
    position: 'absolute',
    left: spacing.xl - spacing.xs,
    bottom: -MARK_SIZE / 2,
    padding: spacing.xs,
    borderRadius: 25,
    backgroundColor: colors.background,
  },
}));
