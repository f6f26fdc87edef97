import Supercluster from 'supercluster';

import type { MapCamera, MapSize } from '@/device/mapSurface';
import { type Coordinates, KM_PER_DEGREE } from '@/lib/geo';
import { getCameraForBounds, getOffsetPosition, getVisibleBounds, TILE_SIZE } from '@/lib/mercator';

import { MIN_ZOOM } from './tilePacks';

/** Positions are rounded to about 1 km, so a closer view would suggest a false precision. */
export const CLUSTER_MAX_ZOOM = 14;

const CLUSTER_RADIUS_POINTS = 56;
const MAX_FIT_ZOOM = 13;
const FIT_PADDING_POINTS = 36;

export interface WeightedPoint extends Coordinates {
  count: number;
}

export interface Cluster<Point> {
  position: Coordinates;
  /** The sum of the points' counts. */
  count: number;
  points: Point[];
  /** The zoom at which the cluster splits; undefined if it never does. */
  expansionZoom: number | undefined;
}

export interface MapInsets {
  top: number;
  bottom: number;
}

type ClusterIndex<Point> = Supercluster<{ point: Point }, Record<string, never>>;

export function buildClusterIndex<Point extends WeightedPoint>(
  points: readonly Point[],
): ClusterIndex<Point> {
  const index: ClusterIndex<Point> = new Supercluster({
    minZoom: MIN_ZOOM,
    maxZoom: CLUSTER_MAX_ZOOM,
    radius: CLUSTER_RADIUS_POINTS,
    extent: TILE_SIZE,
  });
  return index.load(
    points.map((point) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
      properties: { point },
    })),
  );
}

/** Includes a margin around the visible area, so that a pan reveals clusters at once. */
export function getClusters<Point extends WeightedPoint>(
  index: ClusterIndex<Point>,
  camera: MapCamera,
  size: MapSize,
): Cluster<Point>[] {
  const { west, south, east, north } = getVisibleBounds(camera, {
    width: size.width + TILE_SIZE,
    height: size.height + TILE_SIZE,
  });
  // A native map reports a zoom slightly below the one that it was asked for.
  const zoom = Math.floor(camera.zoom + 0.1);

  return index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!('cluster_id' in properties)) {
      const { point } = properties;
      return { position: point, count: point.count, points: [point], expansionZoom: undefined };
    }
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const points = leaves.map((leaf) => leaf.properties.point);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      position: { lat, lng },
      count: points.reduce((sum, point) => sum + point.count, 0),
      points,
      expansionZoom: expansionZoom <= CLUSTER_MAX_ZOOM ? expansionZoom : undefined,
    };
  });
}

/** Returns a camera that shows `position` in the middle of the area between the insets. */
export function centerCamera(position: Coordinates, zoom: number, insets: MapInsets): MapCamera {
  const offset = { x: 0, y: (insets.bottom - insets.top) / 2 };
  return { center: getOffsetPosition({ center: position, zoom }, offset), zoom };
}

export function fitCamera(
  positions: readonly Coordinates[],
  size: MapSize,
  insets: MapInsets,
): MapCamera {
  const lats = positions.map((position) => position.lat);
  const lngs = positions.map((position) => position.lng);
  const bounds = {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
  const { center, zoom } = getCameraForBounds(bounds, {
    width: Math.max(1, size.width - 2 * FIT_PADDING_POINTS),
    height: Math.max(1, size.height - insets.top - insets.bottom - 2 * FIT_PADDING_POINTS),
  });
  return centerCamera(center, Math.min(Math.max(zoom, MIN_ZOOM), MAX_FIT_ZOOM), insets);
}

export function getRadiusCorners({ lat, lng }: Coordinates, radiusKm: number): Coordinates[] {
  const latOffset = radiusKm / KM_PER_DEGREE;
  const lngOffset = latOffset / Math.cos((lat * Math.PI) / 180);
  return [
    { lat: lat - latOffset, lng: lng - lngOffset },
    { lat: lat + latOffset, lng: lng + lngOffset },
  ];
}
