import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { MapMarker, MapSize } from '@/device/mapSurface';
import { projectPosition } from '@/lib/mercator';

import { getScreenPoint, type Viewport } from './viewport';

const FRAME_WIDTH = 200;
const FRAME_HEIGHT = 80;

interface GridMarkerProps {
  marker: MapMarker;
  viewport: SharedValue<Viewport>;
  size: MapSize;
}

export function GridMarker({ marker, viewport, size }: GridMarkerProps) {
  const point = projectPosition(marker.position);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getScreenPoint(point, viewport.get(), size);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.frame, positionStyle]} pointerEvents="box-none">
      {marker.action ? (
        // Unlike React Native's Pressable, this one is cancelled by the pan gesture.
        <Pressable
          role="button"
          aria-label={marker.action.accessibilityLabel}
          onPress={marker.action.onPress}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {marker.view}
        </Pressable>
      ) : (
        <View style={styles.decoration}>{marker.view}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: -FRAME_WIDTH / 2,
    top: -FRAME_HEIGHT / 2,
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  decoration: { pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
});
