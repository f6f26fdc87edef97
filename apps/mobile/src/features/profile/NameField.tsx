import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';

import type { ProfileValues } from './profileForm';

export function NameField({ control }: { control: Control<ProfileValues> }) {
  return (
    <FormTextField
      control={control}
      name="display_name"
      label="Name"
      placeholder="What should readers call you?"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
