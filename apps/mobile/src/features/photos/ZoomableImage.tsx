import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EmptyState } from '@/components/EmptyState';
import { useDeviceServices } from '@/device/DeviceServicesContext';
import { durations } from '@/theme/metrics';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  url: string;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableImage({
  url,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomableImageProps) {
  const { Image } = useDeviceServices();
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  // The pan position on each axis, from -1 to 1, so that it stays in bounds at every scale.
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(onZoomChange, scale.get() > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      const overflow = Math.max(scale.get() - 1, Number.EPSILON) / 2;
      panX.set(clamp(panX.get() + changeX / (overflow * width), -1, 1));
      panY.set(clamp(panY.get() + changeY / (overflow * height), -1, 1));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, { duration: durations.normal }));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const overflow = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * overflow * width },
        { translateY: panY.get() * overflow * height },
        { scale: scale.get() },
      ],
    };
  });

  if (hasFailed) {
    return (
      <View style={[styles.page, { width, height }]}>
        <EmptyState
          title="Couldn't load this photo"
          action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
        />
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.page, { width, height }]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            uri={url}
            resizeMode="contain"
            accessibilityLabel={label}
            onError={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center', overflow: 'hidden' },
});
