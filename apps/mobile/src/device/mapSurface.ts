import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@/lib/geo';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom: the world is 256 * 2^zoom points wide. May be fractional. */
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** One city's bundled tiles, at `tiles/<cityId>/<colorScheme>/<z>/<x>/<y>.png`. */
export interface TilePack {
  cityId: number;
  bounds: MapBounds;
  minZoom: number;
  maxZoom: number;
}

export interface MapMarker {
  /** Must change whenever `view` does, because a native map draws the view into a bitmap. */
  id: string;
  position: Coordinates;
  /** Centered on `position`. */
  view: ReactElement;
  /** Makes the marker a button. */
  action?: { accessibilityLabel: string; onPress: () => void };
}

export interface MapCircle {
  center: Coordinates;
  radiusKm: number;
  strokeColor: string;
  fillColor?: string;
}

export interface MapSurfaceProps {
  /** The surface animates to a new value, unless it is the one last given to `onCameraChange`. */
  camera: MapCamera;
  size: MapSize;
  minZoom: number;
  maxZoom: number;
  colorScheme: 'dark' | 'light';
  /** With no pack, only the background, circles and markers are drawn. */
  tilePack: TilePack | undefined;
  /** Later markers are drawn above earlier ones. */
  markers: readonly MapMarker[];
  circles: readonly MapCircle[];
  isInteractive: boolean;
  /** Called after a gesture, with the camera at which the movement stops. */
  onCameraChange: (camera: MapCamera) => void;
  onPress?: ((position: Coordinates) => void) | undefined;
}

export type MapSurface = ComponentType<MapSurfaceProps>;
