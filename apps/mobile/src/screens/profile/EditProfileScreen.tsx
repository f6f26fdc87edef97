import { LanguagesField } from '@/features/profile/LanguagesField';
import { NameField } from '@/features/profile/NameField';
import { ProfileEditLayout } from '@/features/profile/ProfileEditLayout';
import { ProfilePhotoField } from '@/features/profile/ProfilePhotoField';

export function EditProfileScreen() {
  return (
    <ProfileEditLayout
      title="Edit profile"
      savedMessage="Profile saved"
      renderFields={(control) => (
        <>
          <ProfilePhotoField control={control} />
          <NameField control={control} />
          <LanguagesField control={control} />
        </>
      )}
    />
  );
}
