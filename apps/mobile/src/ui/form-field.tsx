import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Values>;
  name: Name;
  rules?: UseControllerProps<Values, Name>['rules'];
  /** Tidies the text as it is typed: spaces in a card number, say. */
  format?: (typed: string) => string;
}

/** A text field bound to react-hook-form, which focuses the first one with an error. It is kept out of `ui`'s entry file, so that a screen with no form does not load that library. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  format,
  ...rest
}: FormFieldProps<Values, Name>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(typed) => onChange(format ? format(typed) : typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
