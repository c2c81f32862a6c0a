import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import type { Action } from './actions';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <PressableScale hitSlop={spacing.md} onPress={() => action.onPress()}>
          <Text variant="bodyStrong" color="accent">
            {action.label}
          </Text>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
});
