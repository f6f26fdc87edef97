import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/Field';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import type { LocalFile } from '@/device/files';
import { PhotoSourceSheet } from '@/features/photos/PhotoSourceSheet';
import { THUMBNAIL_SIZE } from '@/features/photos/PhotoThumbnail';
import { generateUuid } from '@/lib/uuid';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';

import { buildLocalPhoto, type LocalPhoto } from '../localItems';
import { type ItemFormValues, MAX_PHOTO_COUNT } from './itemForm';
import { PhotoTile } from './PhotoTile';

/** Additions and removals stay in the form until it is saved. */
export function PhotosField({ savedPhotos }: { savedPhotos: readonly LocalPhoto[] }) {
  const styles = useStyles();
  const { files } = useDeviceServices();
  const { control } = useFormContext<ItemFormValues>();
  const { field: added } = useController({ control, name: 'addedPhotos' });
  const { field: removedIds } = useController({ control, name: 'removedPhotoIds' });
  const isOffered = useWatch({ control, name: 'kind' }) === 'offered';
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const photos = [
    // While the form is being saved, an added photo is among the saved ones too.
    ...savedPhotos.filter(({ id }) => !added.value.some(({ photoId }) => photoId === id)),
    ...added.value.map(({ photoId, file }) => buildLocalPhoto(photoId, file)),
  ].filter(({ id }) => !removedIds.value.includes(id));

  const addPhotos = (pickedFiles: LocalFile[]) => {
    const newPhotos = pickedFiles.map((file) => ({ photoId: generateUuid(), file }));
    added.onChange([...added.value, ...newPhotos]);
  };

  const removePhoto = ({ id }: LocalPhoto) => {
    const addedPhoto = added.value.find(({ photoId }) => photoId === id);
    if (addedPhoto) {
      added.onChange(added.value.filter((photo) => photo !== addedPhoto));
      void files.deleteFile(addedPhoto.file);
    } else {
      removedIds.onChange([...removedIds.value, id]);
    }
  };

  if (!isOffered && photos.length === 0) {
    return null;
  }

  return (
    <Field label="Photos">
      <View style={styles.row}>
        {photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            photos={photos}
            photo={photo}
            onRemove={() => removePhoto(photo)}
          />
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <Touchable aria-label="Add photo" onPress={() => setIsSheetOpen(true)} style={styles.add}>
            <Icon icon={Camera} size={22} />
          </Touchable>
        )}
        {photos.length === 0 && (
          <Text variant="caption" style={styles.hint}>
            {`Up to ${MAX_PHOTO_COUNT} photos of your copy.`}
          </Text>
        )}
      </View>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        maxCount={MAX_PHOTO_COUNT - photos.length}
        onPick={addPhotos}
      />
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.gutter },
  add: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.md,
    borderColor: colors.textSecondary,
  },
  hint: { flex: 1, alignSelf: 'center' },
}));
