import { useRef } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from './errors';
import type { ErrorBody } from './types';

/** Refusals that concern one field, though the server lists no field error. */
const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorBody['code'], string>> = {
  email_taken: 'email',
  invalid_code: 'code',
};

function getFieldErrors(error: unknown): ApiError['fieldErrors'] {
  if (!(error instanceof ApiError)) return [];
  const field = error.code && FIELDS_BY_ERROR_CODE[error.code];
  return field ? [{ field, message: getErrorMessage(error) }] : error.fieldErrors;
}

/**
 * Shows a failed request in a form: each field error under its field, with the first one focused,
 * and anything that matches no field as `formState.errors.root`.
 */
function applyFormError<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const fieldErrors = getFieldErrors(error);
  const matchedErrors = fieldErrors.filter(
    ({ field }) => get(form.getValues(), field) !== undefined,
  );

  matchedErrors.forEach(({ field, message }, index) => {
    form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 });
  });
  if (matchedErrors.length === 0) {
    form.setError('root', { message: fieldErrors[0]?.message ?? getErrorMessage(error) });
  }
}

/** Returns a handler that validates, calls `sendValues` once at a time and shows its failure. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  const isSubmitting = useRef(false);

  return async () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    try {
      await form.handleSubmit(sendValues)();
    } catch (error) {
      applyFormError(error, form);
    } finally {
      isSubmitting.current = false;
    }
  };
}
