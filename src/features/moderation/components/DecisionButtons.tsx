import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { spacing } from '@/theme';

export type DecisionButton = ComponentProps<typeof Button>;

interface DecisionButtonsProps {
  buttons: DecisionButton[];
  size?: DecisionButton['size'];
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
