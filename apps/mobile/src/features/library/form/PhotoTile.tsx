import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PendingLabel } from '@/components/PendingLabel';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';
import { createStyles } from '@/theme/createStyles';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import type { LocalPhoto } from '../localItems';
import { useUploadProgress } from '../uploadProgress';

interface PhotoTileProps {
  photos: readonly LocalPhoto[];
  photo: LocalPhoto;
  onRemove: () => void;
}

export function PhotoTile({ photos, photo, onRemove }: PhotoTileProps) {
  const styles = useStyles();
  const index = photos.indexOf(photo);
  const progress = useUploadProgress([photo]);

  return (
    <View style={styles.tile}>
      <PhotoThumbnail photos={photos} index={index} />
      <Touchable aria-label={`Remove photo ${index + 1}`} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeMark}>
          <Icon icon={X} size={13} />
        </View>
      </Touchable>
      {progress !== null && <ProgressBar label="Uploading photo" progress={progress} />}
      {progress === null && photo.upload?.status === 'pending' && <PendingLabel />}
      {photo.upload?.status === 'failed' && (
        <Text variant="mono" color="dangerText">
          failed
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { gap: spacing.xs },
  remove: {
    position: 'absolute',
    top: -18,
    right: -18,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: {
    padding: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
}));
