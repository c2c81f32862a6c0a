import { useEffect, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import type { Action } from './actions';
import { Banner } from './Banner';
import { Button } from './Button';

interface FormSubmitProps<Values extends FieldValues, Output> extends Action {
  control: Control<Values, unknown, Output>;
  /** Shows progress for other work that the submit depends on, such as an upload. */
  loading?: boolean;
}

/** A form's submit button, under the failure that belongs to no single field. */
export function FormSubmit<Values extends FieldValues, Output>({
  control,
  loading = false,
  ...action
}: FormSubmitProps<Values, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control });
  const errorMessage = errors.root?.message;

  // After a submit with the return key, the keyboard would cover the message.
  useEffect(() => {
    if (errorMessage) Keyboard.dismiss();
  }, [errorMessage]);

  return (
    <View style={styles.container}>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <Button {...action} loading={isSubmitting || loading} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
