import { clamp } from 'react-native-reanimated';

import type { MapCamera, MapSize, TilePack } from '@/device/mapSurface';
import { getWorldSize, projectPosition, unprojectPoint, type WorldPoint } from '@/lib/mercator';

/** A camera in projected coordinates, which gestures and animations can change linearly. */
export type Viewport = { x: number; y: number; zoom: number };

/** Points from the top left of the surface. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** Inclusive tile indexes at one zoom level. */
export interface TileRange {
  zoom: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export function convertToViewport(camera: MapCamera): Viewport {
  return { ...projectPosition(camera.center), zoom: camera.zoom };
}

export function convertToCamera(viewport: Viewport): MapCamera {
  return { center: unprojectPoint(viewport), zoom: viewport.zoom };
}

export function getScreenPoint(point: WorldPoint, viewport: Viewport, size: MapSize): ScreenPoint {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (point.x - viewport.x) * worldSize + size.width / 2,
    y: (point.y - viewport.y) * worldSize + size.height / 2,
  };
}

export function getWorldPoint(point: ScreenPoint, viewport: Viewport, size: MapSize): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.x + (point.x - size.width / 2) / worldSize,
    y: viewport.y + (point.y - size.height / 2) / worldSize,
  };
}

export function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: clamp(viewport.x - deltaX / worldSize, 0, 1),
    y: clamp(viewport.y - deltaY / worldSize, 0, 1),
    zoom: viewport.zoom,
  };
}

/** Changes the zoom and keeps the position under `focus` where it is on screen. */
export function zoomViewport(
  viewport: Viewport,
  zoom: number,
  focus: ScreenPoint,
  size: MapSize,
): Viewport {
  'worklet';
  const zoomedViewport = { ...viewport, zoom };
  const movedFocus = getScreenPoint(getWorldPoint(focus, viewport, size), zoomedViewport, size);
  return panViewport(zoomedViewport, focus.x - movedFocus.x, focus.y - movedFocus.y);
}

function getTileRange(topLeft: WorldPoint, bottomRight: WorldPoint, zoom: number) {
  'worklet';
  const tileCount = 2 ** zoom;
  const range: TileRange = {
    zoom,
    minX: Math.floor(topLeft.x * tileCount),
    maxX: Math.floor(bottomRight.x * tileCount),
    minY: Math.floor(topLeft.y * tileCount),
    maxY: Math.floor(bottomRight.y * tileCount),
  };
  return range;
}

export function getVisibleTileRange(viewport: Viewport, size: MapSize, zoom: number): TileRange {
  'worklet';
  return getTileRange(
    getWorldPoint({ x: 0, y: 0 }, viewport, size),
    getWorldPoint({ x: size.width, y: size.height }, viewport, size),
    zoom,
  );
}

/** Returns the tiles of `range` that the pack has. */
export function listPackTiles(range: TileRange, { bounds }: TilePack): { x: number; y: number }[] {
  // A pack has no tile that it overlaps by less than one pixel.
  const pixel = 1 / getWorldSize(range.zoom + 1);
  const topLeft = projectPosition({ lat: bounds.north, lng: bounds.west });
  const bottomRight = projectPosition({ lat: bounds.south, lng: bounds.east });
  const packRange = getTileRange(
    { x: topLeft.x + pixel, y: topLeft.y + pixel },
    { x: bottomRight.x - pixel, y: bottomRight.y - pixel },
    range.zoom,
  );

  const tiles = [];
  const maxX = Math.min(range.maxX, packRange.maxX);
  const maxY = Math.min(range.maxY, packRange.maxY);
  for (let x = Math.max(range.minX, packRange.minX); x <= maxX; x += 1) {
    for (let y = Math.max(range.minY, packRange.minY); y <= maxY; y += 1) {
      tiles.push({ x, y });
    }
  }
  return tiles;
}
