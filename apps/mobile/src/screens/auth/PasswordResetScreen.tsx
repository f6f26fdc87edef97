import { requestPasswordReset, resetPassword } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { signIn } from '@/auth/session';
import { AuthFormLayout } from '@/features/auth/AuthFormLayout';
import { CODE_ERROR_FIELDS, CodeField } from '@/features/auth/CodeField';
import { PasswordField } from '@/features/auth/PasswordField';
import { ResendCodeButton } from '@/features/auth/ResendCodeButton';
import { passwordResetSchema } from '@/features/auth/schemas';
import type { RootScreenProps } from '@/navigation/types';

export function PasswordResetScreen({ route }: RootScreenProps<'PasswordReset'>) {
  const { email } = route.params;
  const { form, ...submission } = useServerForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    fieldsByErrorCode: CODE_ERROR_FIELDS,
    onSubmit: async (values) => signIn((await resetPassword({ body: { email, ...values } })).data),
  });

  return (
    <AuthFormLayout
      title="Check your email"
      description={`If ${email} has an account, we sent it a code. A new password signs you out everywhere else.`}
      submitLabel="Set password and sign in"
      {...submission}
    >
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submission.submit}
      />
      <ResendCodeButton
        requestCode={() => requestPasswordReset({ body: { email } })}
        onSent={() => form.resetField('code')}
      />
    </AuthFormLayout>
  );
}
