import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui';
import { spacing } from '@/theme';

interface DecisionButtonsProps {
  buttons: ButtonProps[];
  size?: ButtonProps['size'];
}

/** The choices for one item. While one is loading, the others are disabled. */
export function DecisionButtons({ buttons, size = 'compact' }: DecisionButtonsProps): ReactElement {
  const isBusy = buttons.some(({ loading }) => loading);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          size={size}
          disabled={isBusy && !button.loading}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
