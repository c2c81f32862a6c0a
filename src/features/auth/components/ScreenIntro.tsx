import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark, IconDisc, Text, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/theme';

export interface ScreenIntroProps {
  /** Without an icon, the brand mark is shown. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
}

const ICON_SIZE = 56;

export function ScreenIntro({ icon, tone, title, subtitle }: ScreenIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      {icon ? (
        <IconDisc icon={icon} tone={tone} size={ICON_SIZE} />
      ) : (
        <BrandMark variant="tile" size={ICON_SIZE} />
      )}
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="foregroundSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
  title: { marginTop: spacing.sm },
});
