import { requestEmailVerification, verifyEmail } from '@/api/generated';
import { setCurrentUser, useCurrentUser } from '@/api/hooks/me';
import { showToast } from '@/components/toast';
import { CodeForm } from '@/features/auth/CodeForm';
import type { RootScreenProps } from '@/navigation/types';

export function EmailVerificationScreen({ navigation }: RootScreenProps<'EmailVerification'>) {
  const me = useCurrentUser();

  const verifyCode = async (code: string) => {
    setCurrentUser((await verifyEmail({ body: { code } })).data);
    showToast('Email verified');
    navigation.goBack();
  };

  return (
    <CodeForm
      title="Check your email"
      destination={me.email ?? ''}
      verifyCode={verifyCode}
      requestCode={() => requestEmailVerification()}
    />
  );
}
