import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MAX_CONTROL_FONT_SCALE,
  radii,
  spacing,
  tones,
  useTheme,
  type ColorName,
  type Tone,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  iconColor?: ColorName;
}

export function Badge({ label, icon, tone = 'accent', iconColor }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size={14} color={iconColor ?? content} />}
      <Text
        variant="captionStrong"
        color={content}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble,
  },
  label: { flexShrink: 1 },
});
