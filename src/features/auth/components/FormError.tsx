import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { Banner } from '@/components/ui';

/** Shows the failure that belongs to no single field. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}): ReactElement | null {
  const message = useFormState({ control }).errors.root?.message;
  return message ? <Banner tone="error" message={message} /> : null;
}
