import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { Icon } from './Icon';

interface CheckIndicatorProps {
  checked: boolean;
  shape?: 'square' | 'round';
}

/** The mark of a checkbox or radio option. The enclosing control carries the role and state. */
export function CheckIndicator({ checked, shape = 'square' }: CheckIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.indicator, styles[shape], checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={17} color="onAccent" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  square: { borderRadius: 7 },
  round: { borderRadius: radii.pill },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
