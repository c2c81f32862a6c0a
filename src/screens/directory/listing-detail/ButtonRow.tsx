import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

/** Below this window width, at the default text size, the labels take the space of the icons. */
const MIN_WIDTH_WITH_ICONS = 375;

/** Keeps a bottom bar to one row. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          {...button}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={hasIcons ? button.icon : undefined}
          style={[styles.button, isLargeText && styles.equalButton]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  equalButton: { flexBasis: 0 },
});
