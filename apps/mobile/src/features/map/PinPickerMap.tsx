import { useState } from 'react';

import type { MapCamera } from '@/device/mapSurface';
import { type Coordinates, isSamePosition } from '@/lib/geo';

import { BaseMap } from './BaseMap';
import { MapFrame } from './MapFrame';
import { findPinRingCenter, getPinCamera, PIN_MAX_ZOOM } from './pinCamera';

interface PinPickerMapProps {
  initialPosition: Coordinates;
  onChange: (position: Coordinates) => void;
}

/** The pin stays in the center. Dragging or tapping the map moves a position under it. */
export function PinPickerMap({ initialPosition, onChange }: PinPickerMapProps) {
  const [camera, setCamera] = useState(() => getPinCamera(initialPosition));
  const [ringCenter] = useState(() => findPinRingCenter(initialPosition));

  function moveCamera(nextCamera: MapCamera) {
    setCamera(nextCamera);
    if (!isSamePosition(nextCamera.center, camera.center)) {
      onChange(nextCamera.center);
    }
  }

  return (
    <MapFrame>
      {(size) => (
        <BaseMap
          camera={camera}
          size={size}
          maxZoom={PIN_MAX_ZOOM}
          ringCenter={ringCenter}
          onCameraChange={moveCamera}
          onPress={(center) => moveCamera({ center, zoom: camera.zoom })}
          pinLabel="Pin. Drag or tap the map to move it."
        />
      )}
    </MapFrame>
  );
}
