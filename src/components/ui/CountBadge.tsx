import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, radii, useTheme } from '@/theme';

import { Text } from './Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'accent' | 'favorite';
}

export function CountBadge({ count, tone = 'accent' }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text color="onAccent" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
  count: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
});
