import { useNavigation } from '@react-navigation/native';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet } from 'react-native';

import type { ItemPhoto } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { createStyles } from '@/theme/createStyles';
import { radii } from '@/theme/metrics';

export const THUMBNAIL_SIZE = 72;

interface PhotoThumbnailProps {
  photos: readonly ItemPhoto[];
  index: number;
}

/** Shows `photos[index]`, and opens the viewer on all of `photos`. */
export function PhotoThumbnail({ photos, index }: PhotoThumbnailProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { Image } = useDeviceServices();
  const photo = photos[index];

  return (
    <Touchable
      aria-label={`View photo ${index + 1}`}
      onPress={() =>
        navigation.navigate('PhotoViewer', { urls: photos.map(({ url }) => url), index })
      }
      style={styles.frame}
    >
      <Icon icon={ImageIcon} color="textSecondary" />
      {photo && <Image uri={photo.thumbnail_url} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
}));
