import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme/metrics';

interface ZoomButtonsProps {
  zoom: number;
  minZoom: number;
  maxZoom: number;
  onChange: (zoom: number) => void;
}

export function ZoomButtons({ zoom, minZoom, maxZoom, onChange }: ZoomButtonsProps) {
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Plus}
        label="Zoom in"
        isDisabled={zoom >= maxZoom}
        onPress={() => onChange(Math.min(Math.round(zoom) + 1, maxZoom))}
      />
      <IconButton
        icon={Minus}
        label="Zoom out"
        isDisabled={zoom <= minZoom}
        onPress={() => onChange(Math.max(Math.round(zoom) - 1, minZoom))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
