import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';

import { NEW_PASSWORD_HINT } from './schemas';

interface PasswordFieldProps<Values extends FieldValues> extends FormTextFieldProps<Values> {
  /** Shows the length rule and lets the password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values>) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          variant="plain"
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
