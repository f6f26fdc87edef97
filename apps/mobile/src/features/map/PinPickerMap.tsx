import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MapCamera } from '@/device/mapSurface';
import { type Coordinates, isSamePosition } from '@/lib/geo';

import { BaseMap } from './BaseMap';
import { CenterPin } from './CenterPin';
import { MapFrame } from './MapFrame';
import { findPinRingCenter, getPinCamera, PIN_MAX_ZOOM } from './pinCamera';

interface PinPickerMapProps {
  position: Coordinates;
  onChange: (position: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** The pin stays in the center. Dragging or tapping the map moves a position under it. */
export function PinPickerMap({ position, onChange, style }: PinPickerMapProps) {
  const [camera, setCamera] = useState(() => getPinCamera(position));
  const [ringCenter] = useState(() => findPinRingCenter(position));
  const [previousPosition, setPreviousPosition] = useState(position);

  if (!isSamePosition(position, previousPosition)) {
    setPreviousPosition(position);
    if (!isSamePosition(position, camera.center)) {
      setCamera({ center: position, zoom: camera.zoom });
    }
  }

  function moveCamera(nextCamera: MapCamera) {
    setCamera(nextCamera);
    if (!isSamePosition(nextCamera.center, position)) {
      onChange(nextCamera.center);
    }
  }

  return (
    <MapFrame style={style}>
      {(size) => (
        <>
          <BaseMap
            camera={camera}
            size={size}
            maxZoom={PIN_MAX_ZOOM}
            ringCenter={ringCenter}
            onCameraChange={moveCamera}
            onPress={(center) => moveCamera({ center, zoom: camera.zoom })}
          />
          <CenterPin accessibilityLabel="Pin. Drag or tap the map to move it." />
        </>
      )}
    </MapFrame>
  );
}
