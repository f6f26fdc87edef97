import type { MapCamera, MapSize } from '@/device/mapSurface';
import { getCityTable } from '@/features/cities/cityTable';
import type { Coordinates } from '@/lib/geo';
import {
  containsPosition,
  getOffsetPosition,
  getVisibleBounds,
  getWorldSize,
  projectDistance,
  projectPosition,
} from '@/lib/mercator';

import { findTilePackAt } from './tilePacks';

export interface PlaceName {
  name: string;
  position: Coordinates;
}

const MAX_PLACE_NAME_COUNT = 24;
const PLACE_NAME_SPACING = { x: 120, y: 44 };
const RING_LABEL_SPACING = { x: 70, y: 20 };
const PIN_LABEL_SPACING = { x: 50, y: 36 };
const RING_RADII_KM = [0.5, 1, 2, 3, 5, 10, 15, 25, 50, 100];
const MIN_RING_SPACING_POINTS = 44;
// Half of a label's height, plus the credit along the bottom edge.
const EDGE_MARGIN_POINTS = 32;

/** Returns the most populous visible places that no tile pack labels and that do not overlap. */
export function findPlaceNames(camera: MapCamera, size: MapSize): PlaceName[] {
  const bounds = getVisibleBounds(camera, size);
  const northWestPack = findTilePackAt({ lat: bounds.north, lng: bounds.west });
  if (northWestPack && northWestPack === findTilePackAt({ lat: bounds.south, lng: bounds.east })) {
    return [];
  }

  const table = getCityTable();
  const places: PlaceName[] = [];
  for (const rowIndex of table.findRowsBetweenLatitudes(bounds.south, bounds.north)) {
    const position = table.getPosition(rowIndex);
    if (
      places.length < MAX_PLACE_NAME_COUNT &&
      containsPosition(bounds, position) &&
      !findTilePackAt(position) &&
      !places.some((place) => areLabelsOverlapping(place.position, position, camera.zoom))
    ) {
      places.push({ name: table.getName(rowIndex), position });
    }
  }
  return places;
}

export function isRingLabelCovered(
  position: Coordinates,
  places: PlaceName[],
  zoom: number,
): boolean {
  return places.some((place) =>
    areLabelsOverlapping(place.position, position, zoom, RING_LABEL_SPACING),
  );
}

/** A static map cannot be panned to reveal a label that its top or bottom edge cuts. */
export function isClearOfEdges(position: Coordinates, camera: MapCamera, size: MapSize): boolean {
  const innerSize = { width: size.width, height: size.height - 2 * EDGE_MARGIN_POINTS };
  return containsPosition(getVisibleBounds(camera, innerSize), position);
}

/** Moves a label that the pin in the camera's center would cover to just below that pin. */
export function avoidCenterPin(position: Coordinates, camera: MapCamera): Coordinates {
  return areLabelsOverlapping(position, camera.center, camera.zoom, PIN_LABEL_SPACING)
    ? getOffsetPosition(camera, { x: 0, y: PIN_LABEL_SPACING.y })
    : position;
}

function areLabelsOverlapping(
  first: Coordinates,
  second: Coordinates,
  zoom: number,
  minDistance = PLACE_NAME_SPACING,
): boolean {
  const firstPoint = projectPosition(first);
  const secondPoint = projectPosition(second);
  const worldSize = getWorldSize(zoom);
  return (
    Math.abs(firstPoint.x - secondPoint.x) * worldSize < minDistance.x &&
    Math.abs(firstPoint.y - secondPoint.y) * worldSize < minDistance.y
  );
}

/** Returns the ring radii that are far enough apart to be labelled at the camera's zoom. */
export function selectRingRadiiKm(camera: MapCamera): number[] {
  const pointsPerKm = projectDistance(1, camera.center.lat) * getWorldSize(camera.zoom);
  const radiiKm: number[] = [];
  for (const radiusKm of RING_RADII_KM) {
    if ((radiusKm - (radiiKm.at(-1) ?? 0)) * pointsPerKm >= MIN_RING_SPACING_POINTS) {
      radiiKm.push(radiusKm);
    }
  }
  return radiiKm;
}
