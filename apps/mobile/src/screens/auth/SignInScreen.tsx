import { signInWithPassword } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { signIn } from '@/auth/session';
import { TextLink } from '@/components/TextLink';
import { AuthFormLayout } from '@/features/auth/AuthFormLayout';
import { CredentialFields } from '@/features/auth/CredentialFields';
import { signInSchema } from '@/features/auth/schemas';
import type { RootScreenProps } from '@/navigation/types';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { form, ...submission } = useServerForm({
    schema: signInSchema,
    defaultValues: { email: route.params?.email ?? '', password: '' },
    fieldsByErrorCode: { invalid_credentials: 'password' },
    onSubmit: async (body) => signIn((await signInWithPassword({ body })).data),
  });

  return (
    <AuthFormLayout
      title="Welcome back"
      description="Your shelves and chats are where you left them."
      submitLabel="Sign in"
      {...submission}
    >
      <CredentialFields form={form} onSubmit={submission.submit} />
      <TextLink
        label="Forgot your password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </AuthFormLayout>
  );
}
