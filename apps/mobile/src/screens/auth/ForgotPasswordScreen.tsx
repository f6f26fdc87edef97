import { requestPasswordReset } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { AuthFormLayout } from '@/features/auth/AuthFormLayout';
import { EmailField } from '@/features/auth/EmailField';
import { emailSchema } from '@/features/auth/schemas';
import type { RootScreenProps } from '@/navigation/types';

export function ForgotPasswordScreen({ navigation, route }: RootScreenProps<'ForgotPassword'>) {
  const { form, errorCode, ...submission } = useServerForm({
    schema: emailSchema,
    defaultValues: { email: route.params.email },
    onSubmit: async (body) => {
      await requestPasswordReset({ body });
      navigation.navigate('PasswordReset', body);
    },
  });
  const enterCodeAction = {
    label: 'I have a code',
    onPress: () => navigation.navigate('PasswordReset', { email: form.getValues('email').trim() }),
  };

  return (
    <AuthFormLayout
      title="Reset your password"
      description="We'll email you a code to choose a new one."
      submitLabel="Send code"
      formErrorAction={errorCode === 'rate_limited' ? enterCodeAction : undefined}
      {...submission}
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthFormLayout>
  );
}
