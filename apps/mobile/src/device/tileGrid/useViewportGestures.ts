import { useEffect, useRef } from 'react';
import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MapSurfaceProps } from '@/device/mapSurface';
import { unprojectPoint, type WorldPoint } from '@/lib/mercator';
import { durations } from '@/theme/metrics';

import {
  convertToCamera,
  convertToViewport,
  getWorldPoint,
  panViewport,
  type Viewport,
  zoomViewport,
} from './viewport';

const ANIMATION = { duration: durations.slow, easing: Easing.out(Easing.cubic) };
// The cubic easing starts at three times its mean speed, so this continues the finger's velocity.
const FLING_SECONDS = durations.slow / 1000 / 3;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 220;

/** Holds the viewport on the UI thread, and moves it by gestures and by the `camera` prop. */
export function useViewportGestures({
  camera,
  size,
  minZoom,
  maxZoom,
  isInteractive,
  onCameraChange,
  onPress,
}: MapSurfaceProps) {
  const viewport = useSharedValue(convertToViewport(camera));
  const displayedCameraRef = useRef(camera);

  useEffect(() => {
    if (camera !== displayedCameraRef.current) {
      displayedCameraRef.current = camera;
      viewport.set(withTiming(convertToViewport(camera), ANIMATION));
    }
  }, [camera, viewport]);

  function reportViewport(nextViewport: Viewport) {
    displayedCameraRef.current = convertToCamera(nextViewport);
    onCameraChange(displayedCameraRef.current);
  }

  function reportPress(point: WorldPoint) {
    onPress?.(unprojectPoint(point));
  }

  function finishMovement(nextViewport: Viewport) {
    'worklet';
    viewport.set(withTiming(nextViewport, ANIMATION));
    scheduleOnRN(reportViewport, nextViewport);
  }

  const panGesture = usePanGesture({
    testID: 'map-pan',
    enabled: isInteractive,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      viewport.set(panViewport(viewport.get(), changeX, changeY));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      finishMovement(
        panViewport(viewport.get(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS),
      );
    },
  });
  const pinchGesture = usePinchGesture({
    testID: 'map-pinch',
    enabled: isInteractive,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(viewport.get().zoom + Math.log2(scaleChange), minZoom, maxZoom);
      viewport.set(zoomViewport(viewport.get(), zoom, { x: focalX, y: focalY }, size));
    },
    onDeactivate: () => {
      scheduleOnRN(reportViewport, viewport.get());
    },
  });
  const doubleTapGesture = useTapGesture({
    testID: 'map-double-tap',
    enabled: isInteractive,
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const zoom = Math.min(viewport.get().zoom + 1, maxZoom);
      finishMovement(zoomViewport(viewport.get(), zoom, { x, y }, size));
    },
  });
  const tapGesture = useTapGesture({
    testID: 'map-tap',
    enabled: isInteractive,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      scheduleOnRN(reportPress, getWorldPoint({ x, y }, viewport.get(), size));
    },
  });

  return {
    viewport,
    moveGesture: useSimultaneousGestures(panGesture, pinchGesture),
    pressGesture: useExclusiveGestures(doubleTapGesture, tapGesture),
  };
}
