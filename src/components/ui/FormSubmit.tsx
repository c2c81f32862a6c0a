import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.container}>
      {errors.root?.message ? <Banner tone="error" message={errors.root.message} /> : null}
      <Button {...action} loading={isSubmitting || loading} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
