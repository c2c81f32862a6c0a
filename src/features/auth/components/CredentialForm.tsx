import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormSubmit, ScrollScreen, Text, type IconName } from '@/components/ui';
import { spacing } from '@/theme';

import { BrandStatusBar } from './BrandHero';
import { FormHero } from './FormHero';

interface CredentialFormProps<Values extends FieldValues> {
  icon?: IconName;
  title: string;
  subtitle: string;
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => void;
  /** Shown under the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen layout of the short forms that ask for an address, a password or a code. */
export function CredentialForm<Values extends FieldValues>({
  icon,
  title,
  subtitle,
  control,
  submitLabel,
  onSubmit,
  footer,
  children,
}: CredentialFormProps<Values>): ReactElement {
  return (
    <ScrollScreen edgeToEdge header={<BrandStatusBar />} contentStyle={styles.content}>
      <FormHero icon={icon} />
      <View style={styles.body}>
        <View style={styles.headline}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="foregroundSecondary">{subtitle}</Text>
        </View>
        {children}
        <View style={styles.actions}>
          <FormSubmit control={control} label={submitLabel} onPress={onSubmit} />
          {footer}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: 0 },
  body: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  headline: { gap: spacing.sm, marginBottom: spacing.xs },
  actions: { gap: spacing.md, marginTop: spacing.sm },
});
