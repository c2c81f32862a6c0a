import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Text, type IconName } from '@/components/ui';
import { spacing, useIsLargeText } from '@/theme';

interface FormSectionProps {
  icon: IconName;
  title: string;
  description: string;
  children: ReactNode;
}

export function FormSection({
  icon,
  title,
  description,
  children,
}: FormSectionProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        {!isLargeText && <IconDisc icon={icon} size={44} />}
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="foregroundSecondary">
            {description}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
