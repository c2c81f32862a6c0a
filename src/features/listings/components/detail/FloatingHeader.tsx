import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IconButton, Text } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/theme';

export const FLOATING_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const BAR_FADE_MS = 150;

interface FloatingHeaderProps {
  title: string;
  actions: ReactNode;
  isOverCover: boolean;
  shaded: boolean;
}

export function FloatingHeader({
  title,
  actions,
  isOverCover,
  shaded,
}: FloatingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isOverCover && shaded && <StatusBarShade />}
      {!isOverCover && (
        <Animated.View
          entering={FadeIn.duration(BAR_FADE_MS)}
          style={[StyleSheet.absoluteFill, styles.bar]}
        />
      )}
      <IconButton icon="chevron-back" label={t('actions.back')} onPress={navigation.goBack} />
      <View style={styles.title}>
        {!isOverCover && (
          <Text aria-hidden variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

/** Darkens the top of the cover, so that a light status bar is legible on any photo. */
function StatusBarShade(): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  const isFocused = useIsFocused();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.shade]}>
      {isFocused && <StatusBar style="light" />}
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor="black" stopOpacity={0.55} />
            <Stop offset="1" stopColor="black" stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // First in the tree for screen readers, and raised over the scroll view that follows it.
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  shade: { pointerEvents: 'none' },
  title: { flex: 1, marginLeft: spacing.xs, pointerEvents: 'none' },
}));
