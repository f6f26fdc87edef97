import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  convertToViewport,
  getVisibleTileRange,
  getWorldPoint,
  listPackTiles,
  zoomViewport,
} from '@/device/tileGrid/viewport';
import { buildClusterIndex, fitCamera, getClusters } from '@/features/map/clusters';
import { avoidCenterPin } from '@/features/map/landmarks';
import { getDistanceKm, roundCoordinates } from '@/lib/geo';
import { containsPosition, getVisibleBounds } from '@/lib/mercator';

import tilePacks from '../../../assets/tiles/packs.json';

const SIZE = { width: 390, height: 844 };
const CENTER = { lat: -34.9, lng: -56.18 };

test('coordinates are rounded to 0.01 degree', () => {
  expect(roundCoordinates({ lat: -34.90612, lng: -56.18971 })).toEqual({
    lat: -34.91,
    lng: -56.19,
  });
});

test('a degree of longitude is shorter at a high latitude', () => {
  expect(getDistanceKm({ lat: 60, lng: 10 }, { lat: 60, lng: 10.2 })).toBeCloseTo(11.1, 1);
});

test('zooming keeps the position under the focus', () => {
  const viewport = convertToViewport({ center: CENTER, zoom: 12 });
  const focus = { x: 40, y: 700 };

  const zoomedViewport = zoomViewport(viewport, 13.4, focus, SIZE);

  const { x, y } = getWorldPoint(focus, viewport, SIZE);
  expect(getWorldPoint(focus, zoomedViewport, SIZE)).toEqual({
    x: expect.closeTo(x, 10),
    y: expect.closeTo(y, 10),
  });
});

test('only visible tiles are listed', () => {
  const range = getVisibleTileRange(convertToViewport({ center: CENTER, zoom: 15 }), SIZE, 15);

  expect(listPackTiles(range, tilePacks[0]).length).toBeLessThanOrEqual(15);
});

test.each(tilePacks)('every tile that the grid can request of pack $cityId exists', (pack) => {
  const packDirectory = path.join(__dirname, '../../../assets/tiles', String(pack.cityId));
  const tilePaths: string[] = [];
  for (let zoom = pack.minZoom; zoom <= pack.maxZoom; zoom += 1) {
    const worldRange = { zoom, minX: 0, minY: 0, maxX: Infinity, maxY: Infinity };
    for (const { x, y } of listPackTiles(worldRange, pack)) {
      tilePaths.push(`dark/${zoom}/${x}/${y}.png`, `light/${zoom}/${x}/${y}.png`);
    }
  }

  expect(tilePaths).not.toEqual([]);
  expect(tilePaths.filter((tile) => !existsSync(path.join(packDirectory, tile)))).toEqual([]);
});

test.each([8, 10, 12, 13])('cluster counts sum to all books at zoom %d', (zoom) => {
  const points = [0, 1, 2, 3].map((index) => ({ ...CENTER, lat: -34.9 + index / 100, count: 7 }));

  const clusters = getClusters(buildClusterIndex(points), { center: CENTER, zoom }, SIZE);

  expect(clusters.reduce((sum, { count }) => sum + count, 0)).toBe(28);
});

test('the fitted camera shows every position', () => {
  const positions = [CENTER, { lat: -34.7, lng: -56.0 }, { lat: -34.92, lng: -56.3 }];

  const bounds = getVisibleBounds(fitCamera(positions, SIZE, { top: 160, bottom: 90 }), SIZE);

  expect(positions.filter((position) => !containsPosition(bounds, position))).toEqual([]);
});

test('a label under the center pin moves south of it', () => {
  expect(avoidCenterPin(CENTER, { center: CENTER, zoom: 12 }).lat).toBeLessThan(CENTER.lat);
});
