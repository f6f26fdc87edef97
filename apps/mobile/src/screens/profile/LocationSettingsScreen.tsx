import { Text } from '@/components/Text';
import { LocationField } from '@/features/profile/LocationField';
import { ProfileEditLayout } from '@/features/profile/ProfileEditLayout';

export function LocationSettingsScreen() {
  return (
    <ProfileEditLayout
      title="City and location"
      savedMessage="Location saved"
      renderFields={(control) => (
        <>
          <LocationField control={control} />
          <Text variant="caption">
            Matches and discussions come from your city. Shelfhop reads your location only when you
            ask it to.
          </Text>
        </>
      )}
    />
  );
}
