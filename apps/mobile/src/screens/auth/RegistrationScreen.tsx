import { registerUser } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { signIn } from '@/auth/session';
import { AuthFormLayout } from '@/features/auth/AuthFormLayout';
import { CredentialFields } from '@/features/auth/CredentialFields';
import { LinkPrompt } from '@/features/auth/LinkPrompt';
import { registrationSchema } from '@/features/auth/schemas';
import type { RootScreenProps } from '@/navigation/types';

export function RegistrationScreen({ navigation }: RootScreenProps<'Registration'>) {
  const { form, ...submission } = useServerForm({
    schema: registrationSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (body) => signIn((await registerUser({ body })).data),
  });

  return (
    <AuthFormLayout
      title="Join Shelfhop"
      description="Other readers never see your email."
      submitLabel="Create account"
      {...submission}
    >
      <CredentialFields form={form} isNewPassword onSubmit={submission.submit} />
      <LinkPrompt
        question="Have an account?"
        label="Sign in"
        onPress={() => navigation.replace('SignIn', { email: form.getValues('email') })}
      />
    </AuthFormLayout>
  );
}
