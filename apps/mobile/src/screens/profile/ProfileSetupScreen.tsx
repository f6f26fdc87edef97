import { useUpdateMe } from '@/api/hooks/me';
import { useServerForm } from '@/api/useServerForm';
import { signOut } from '@/auth/session';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TextLink } from '@/components/TextLink';
import { getDeviceLanguage } from '@/features/profile/getDeviceLanguage';
import { LanguagesField } from '@/features/profile/LanguagesField';
import { LocationField } from '@/features/profile/LocationField';
import { NameField } from '@/features/profile/NameField';
import {
  buildProfileRequest,
  profileSchema,
  type ProfileValues,
} from '@/features/profile/profileForm';
import { ProfileFormFooter } from '@/features/profile/ProfileFormFooter';
import { ProfilePhotoField } from '@/features/profile/ProfilePhotoField';

export function ProfileSetupScreen() {
  const updateMutation = useUpdateMe();
  const { form, ...submission } = useServerForm<ProfileValues>({
    schema: profileSchema,
    defaultValues: { display_name: '', languages: [getDeviceLanguage()], location: null },
    onSubmit: (values) => updateMutation.mutateAsync(buildProfileRequest(values)),
  });

  return (
    <ScreenLayout
      eyebrow="One last step"
      title="Your profile"
      actions={<TextLink label="Sign out" onPress={() => void signOut()} />}
      isScrollable
      footer={<ProfileFormFooter submitLabel="Continue" {...submission} />}
    >
      <ProfilePhotoField control={form.control} />
      <NameField control={form.control} />
      <LocationField control={form.control} />
      <LanguagesField control={form.control} />
    </ScreenLayout>
  );
}
