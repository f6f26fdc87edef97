import { requestPhoneCode, signInWithPhone } from '@/api/generated';
import { signIn } from '@/auth/session';
import { CodeForm } from '@/features/auth/CodeForm';
import type { RootScreenProps } from '@/navigation/types';

export function PhoneCodeScreen({ route: { params } }: RootScreenProps<'PhoneCode'>) {
  return (
    <CodeForm
      title="Check your texts"
      destination={params.phone}
      verifyCode={async (code) =>
        signIn((await signInWithPhone({ body: { ...params, code } })).data)
      }
      requestCode={() => requestPhoneCode({ body: params })}
    />
  );
}
