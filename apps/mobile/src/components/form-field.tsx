import { TextField, type TextFieldProps } from '@casita/ui';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shown while the field is invalid. */
  errorMessage: string;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  errorMessage,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.invalid ? errorMessage : undefined}
      {...props}
    />
  );
}
