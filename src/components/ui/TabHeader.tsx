import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsNarrowWindow } from '@/theme';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, leading, actions }: TabHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.header}>
      <View style={styles.group}>
        {leading}
        <Text
          role="heading"
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={isNarrow && styles.narrowTitle}
        >
          {title}
        </Text>
      </View>
      {actions ? <View style={styles.group}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  narrowTitle: { fontSize: 22 },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
