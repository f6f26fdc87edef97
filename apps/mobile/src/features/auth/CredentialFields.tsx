import type { UseFormReturn } from 'react-hook-form';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface CredentialFieldsProps {
  form: UseFormReturn<{ email: string; password: string }>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({ form, isNewPassword, onSubmit }: CredentialFieldsProps) {
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isNewPassword}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
