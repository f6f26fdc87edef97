import { StyleSheet, View } from 'react-native';

import type { ItemPhoto } from '@/api/generated';
import { spacing } from '@/theme/metrics';

import { PhotoThumbnail } from './PhotoThumbnail';

export function PhotoStrip({ photos }: { photos: readonly ItemPhoto[] }) {
  return (
    <View style={styles.strip}>
      {photos.map((photo, index) => (
        <PhotoThumbnail key={photo.id} photos={photos} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.md },
});
