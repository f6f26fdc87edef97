import type { MapBounds, TilePack } from '@/device/mapSurface';
import type { Coordinates } from '@/lib/geo';
import { containsPosition } from '@/lib/mercator';

import manifest from '../../../assets/tiles/packs.json';

/** The first zoom level of every pack. It fits the largest search radius on a phone. */
export const MIN_ZOOM = 8;

const TILE_PACKS: TilePack[] = manifest;

export function findTilePackAt(position: Coordinates): TilePack | undefined {
  return TILE_PACKS.find((pack) => containsPosition(pack.bounds, position));
}

export function findTilePackInBounds(visibleBounds: MapBounds): TilePack | undefined {
  return TILE_PACKS.find(
    ({ bounds }) =>
      bounds.west < visibleBounds.east &&
      bounds.east > visibleBounds.west &&
      bounds.south < visibleBounds.north &&
      bounds.north > visibleBounds.south,
  );
}
