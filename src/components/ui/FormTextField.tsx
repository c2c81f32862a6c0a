import { use, useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputInstance, ViewInstance } from 'react-native';

import { ScrollIntoViewContext } from './scrollIntoView';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref' | 'frameRef'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Keeps what is under the field, such as suggestions, above the keyboard. */
  scrollToTopOnChange?: boolean;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  scrollToTopOnChange = false,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerHandle, ...field },
    fieldState,
  } = useController({ control, name });
  const scrollIntoView = use(ScrollIntoViewContext);
  const frameRef = useRef<ViewInstance>(null);
  const inputRef = useRef<TextInputInstance>(null);

  useImperativeHandle(registerHandle, () => ({
    focus(): void {
      // The keyboard-aware scroll view reveals an input only when the focus moves to it.
      if (inputRef.current?.isFocused()) scrollIntoView?.(frameRef.current);
      else inputRef.current?.focus();
    },
  }));

  return (
    <TextField
      {...props}
      ref={inputRef}
      frameRef={frameRef}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChangeText={(text) => {
        field.onChange(text);
        onChangeText?.(text);
        if (scrollToTopOnChange) scrollIntoView?.(frameRef.current);
      }}
      onBlur={(event) => {
        field.onBlur();
        onBlur?.(event);
      }}
    />
  );
}
