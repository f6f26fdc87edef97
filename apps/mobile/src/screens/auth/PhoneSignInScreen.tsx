import { useController } from 'react-hook-form';

import { requestPhoneCode } from '@/api/generated';
import { useServerForm } from '@/api/useServerForm';
import { FormTextField } from '@/components/FormTextField';
import { AuthFormLayout } from '@/features/auth/AuthFormLayout';
import { getDefaultCountryCode } from '@/features/auth/countries';
import { CountryPicker } from '@/features/auth/CountryPicker';
import { phoneSchema } from '@/features/auth/schemas';
import { getDeviceLocale } from '@/lib/locale';
import type { RootScreenProps } from '@/navigation/types';

export function PhoneSignInScreen({ navigation }: RootScreenProps<'PhoneSignIn'>) {
  const { form, errorCode, ...submission } = useServerForm({
    schema: phoneSchema,
    defaultValues: { country: getDefaultCountryCode(getDeviceLocale()), phone: '' },
    onSubmit: async (body) => {
      const { data } = await requestPhoneCode({ body });
      navigation.navigate('PhoneCode', { phone: data.phone });
    },
  });
  const { field: countryField } = useController({ control: form.control, name: 'country' });
  const enterCodeAction = {
    label: 'I have a code',
    onPress: () => navigation.navigate('PhoneCode', form.getValues()),
  };

  return (
    <AuthFormLayout
      title="What's your number?"
      description="We'll text you a code to sign in or join. Other readers never see your number."
      submitLabel="Send code"
      formErrorAction={errorCode === 'rate_limited' ? enterCodeAction : undefined}
      {...submission}
    >
      <FormTextField
        control={form.control}
        name="phone"
        label="Phone number"
        leading={
          <CountryPicker countryCode={countryField.value} onChange={countryField.onChange} />
        }
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={submission.submit}
      />
    </AuthFormLayout>
  );
}
