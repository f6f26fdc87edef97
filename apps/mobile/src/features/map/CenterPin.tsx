import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';

import { MapBubble } from './MapBubble';

export function CenterPin({ accessibilityLabel }: { accessibilityLabel: string }) {
  return (
    <View style={styles.overlay}>
      <View accessible role="img" aria-label={accessibilityLabel}>
        <MapBubble>
          <Icon icon={MapPin} color="onAccent" />
        </MapBubble>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
