import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'accent', size = 88 }: IconDiscProps): ReactElement {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[container] }]}>
      <Icon name={icon} size={Math.round(size * 0.47)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
