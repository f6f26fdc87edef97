import type { MapBounds, MapCamera, MapSize } from '@/device/mapSurface';
import { type Coordinates, KM_PER_DEGREE } from '@/lib/geo';

/** Web Mercator position: 0 to 1 from the top left of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** Side of a tile in points. The images have twice as many pixels. */
export const TILE_SIZE = 256;

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

export function projectPosition({ lat, lng }: Coordinates): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Converts a distance near latitude `lat` to a fraction of the world's width. */
export function projectDistance(distanceKm: number, lat: number): number {
  return distanceKm / (360 * KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
}

/** Returns the position that is `offset` points right of and below the camera's center. */
export function getOffsetPosition(camera: MapCamera, offset: { x: number; y: number }) {
  const center = projectPosition(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  return unprojectPoint({ x: center.x + offset.x / worldSize, y: center.y + offset.y / worldSize });
}

export function getVisibleBounds(camera: MapCamera, { width, height }: MapSize): MapBounds {
  const northWest = getOffsetPosition(camera, { x: -width / 2, y: -height / 2 });
  const southEast = getOffsetPosition(camera, { x: width / 2, y: height / 2 });
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** The inverse of `getVisibleBounds`. */
export function getCameraForBounds(bounds: MapBounds, size: MapSize): MapCamera {
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southEast = projectPosition({ lat: bounds.south, lng: bounds.east });
  const worldSize = Math.min(
    size.width / (southEast.x - northWest.x),
    size.height / (southEast.y - northWest.y),
  );
  return {
    center: unprojectPoint({
      x: (northWest.x + southEast.x) / 2,
      y: (northWest.y + southEast.y) / 2,
    }),
    zoom: Math.log2(worldSize / TILE_SIZE),
  };
}

export function containsPosition(bounds: MapBounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
