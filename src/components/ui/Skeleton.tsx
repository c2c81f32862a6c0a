import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useReducedMotion, useTheme } from '@/theme';

import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const MAX_OPACITY = 0.9;
const MIN_OPACITY = 0.5;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height,
  radius = 8,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its skeletons with one animation and presents them as one loading indicator. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation('ui');
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      isMotionReduced
        ? MAX_OPACITY
        : withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function RowSkeletons({ count = 6 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.row, styles.rowSpacing]}>
          <Skeleton width={48} height={48} radius={radii.pill} />
          <View style={styles.lines}>
            <Skeleton width="50%" height={14} />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function CardSkeletons({ count = 3 }: { count?: number }): ReactElement {
  return (
    <SkeletonGroup style={styles.stack}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.row}>
            <Skeleton width={32} height={32} radius={radii.pill} />
            <Skeleton width="40%" height={14} />
          </View>
          <Skeleton width="85%" height={18} />
          <Skeleton height={12} />
          <Skeleton width="60%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowSpacing: { paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  stack: { gap: spacing.md },
});
