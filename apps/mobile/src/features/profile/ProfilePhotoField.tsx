import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/api/hooks/me';
import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet';
import { spacing } from '@/theme/metrics';

import type { ProfileValues } from './profileForm';
import { useProfilePhoto } from './useProfilePhoto';

export function ProfilePhotoField({ control }: { control: Control<ProfileValues> }) {
  const me = useCurrentUser();
  const displayName = useWatch({ control, name: 'display_name' });
  const { isSaving, progress, errorText, savePhoto, retrySave } = useProfilePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = me.photo_url ? 'Change photo' : 'Add a photo';
  const removeAction = {
    label: 'Remove photo',
    icon: Trash,
    isDestructive: true,
    onPress: () => savePhoto(null),
  };

  return (
    <>
      <View style={styles.row}>
        <Avatar name={displayName} seed={me.id} imageUrl={me.photo_url} size={72} />
        <View style={styles.controls}>
          <Button
            label={label}
            icon={Camera}
            variant="secondary"
            size="small"
            isBusy={isSaving}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          />
          {isSaving ? (
            <ProgressBar label="Saving photo" progress={progress} />
          ) : (
            <Text variant="caption">Optional. It helps readers spot you.</Text>
          )}
        </View>
      </View>
      {errorText ? (
        <Banner tone="danger" message={errorText} action={{ label: 'Retry', onPress: retrySave }} />
      ) : null}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        maxCount={1}
        onPick={([file]) => file && savePhoto(file)}
        extraActions={me.photo_url ? [removeAction] : []}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  controls: { flex: 1, gap: spacing.xs },
  button: { alignSelf: 'flex-start' },
});
