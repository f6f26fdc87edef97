import type { MapCamera } from '@/device/mapSurface';
import { findNearestCity } from '@/features/cities/findNearestCity';
import type { Coordinates } from '@/lib/geo';

import { findTilePackAt } from './tilePacks';

export const PIN_MAX_ZOOM = 16;

const STREET_ZOOM = 15;
const DISTRICT_ZOOM = 12;

/** Without streets, only place names and rings give orientation, and they need a wider view. */
export function getPinCamera(position: Coordinates): MapCamera {
  return { center: position, zoom: findTilePackAt(position) ? STREET_ZOOM : DISTRICT_ZOOM };
}

export function findPinRingCenter(position: Coordinates): Coordinates | undefined {
  return findTilePackAt(position) ? undefined : findNearestCity(position);
}
