import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

/** Keeps a bottom bar to one row. Large text takes the space of the icons. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          {...button}
          variant={index === 0 ? 'primary' : 'secondary'}
          icon={isLargeText ? undefined : button.icon}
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
