import { use, useImperativeHandle, useRef, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { ViewInstance } from 'react-native';

import { Field, type FieldProps } from './Field';
import { ScrollIntoViewContext } from './scrollIntoView';

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Pick<FieldProps, 'label' | 'hint' | 'optional'> {
  control: Control<Values, unknown, Output>;
  name: Name;
  render: (field: {
    value: FieldPathValue<Values, Name>;
    onChange: (value: FieldPathValue<Values, Name>) => void;
  }) => ReactNode;
}

/** Binds a control that takes no keyboard focus to a form. */
export function FormField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output = Values,
>({ control, name, render, ...frameProps }: FormFieldProps<Values, Name, Output>): ReactElement {
  const {
    field: { ref: registerHandle, value, onChange },
    fieldState,
  } = useController({ control, name });
  const scrollIntoView = use(ScrollIntoViewContext);
  const frameRef = useRef<ViewInstance>(null);

  // react-hook-form calls focus() on the first invalid field after a submit.
  useImperativeHandle(registerHandle, () => ({
    focus: (): void => scrollIntoView?.(frameRef.current),
  }));

  return (
    <Field {...frameProps} ref={frameRef} error={fieldState.error?.message}>
      {render({ value, onChange })}
    </Field>
  );
}
