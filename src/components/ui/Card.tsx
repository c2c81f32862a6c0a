import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** Without padding, the card clips its children to its corners. */
  padded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Card({ padded = true, onPress, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, padded ? styles.padded : styles.clipped, style];
  if (onPress) return <PressableScale {...props} onPress={() => onPress()} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
