import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output = Values> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message ?? error}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={(event) => {
            field.onBlur();
            onBlur?.(event);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
