import type { ReactElement, ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, ScrollScreen, StackHeader } from '@/components/ui';
import { spacing } from '@/theme';

import { FormError } from './FormError';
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
  const { isSubmitting } = useFormState({ control });

  return (
    <ScrollScreen header={<StackHeader />} contentStyle={styles.content}>
      <ScreenIntro {...introProps} />
      {children}
      <FormError control={control} />
      <Button label={submitLabel} loading={isSubmitting} onPress={onSubmit} style={styles.submit} />
      {footer}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  submit: { marginTop: spacing.sm },
});
