import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormSubmit, ScrollScreen, StackHeader } from '@/components/ui';
import { spacing } from '@/theme';

import { ScreenIntro, type ScreenIntroProps } from './ScreenIntro';

interface CredentialFormProps<Values extends FieldValues> extends ScreenIntroProps {
  control: Control<Values>;
  submitLabel: string;
  onSubmit: () => void;
  /** Shown under the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The screen layout of the short forms that ask for an address, a password or a code. */
export function CredentialForm<Values extends FieldValues>({
  control,
  submitLabel,
  onSubmit,
  footer,
  children,
  ...introProps
}: CredentialFormProps<Values>): ReactElement {
  return (
    <ScrollScreen header={<StackHeader />} contentStyle={styles.content}>
      <ScreenIntro {...introProps} />
      {children}
      <FormSubmit control={control} label={submitLabel} onPress={onSubmit} />
      {footer}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
