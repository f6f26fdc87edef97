import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  return (
    <FormTextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
