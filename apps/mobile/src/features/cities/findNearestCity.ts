import { type Coordinates, getDistanceKm } from '@/lib/geo';

import type { City } from './city';
import { getCityTable } from './cityTable';

const MAX_CITY_RADIUS_KM = 25;

/** The same estimate that assigns districts to cities in cities.tsv. */
function estimateRadiusKm(population: number): number {
  return Math.min(MAX_CITY_RADIUS_KM, 10 * Math.sqrt(population / 1_000_000));
}

/**
 * Measures to each city's estimated edge. Measured to the center, the outer neighborhoods of a
 * large city would be assigned to a small town beyond them.
 */
export function findNearestCity(position: Coordinates): City {
  const table = getCityTable();
  let nearest = { rowIndex: 0, edgeDistanceKm: Infinity };
  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex += 1) {
    const centerDistanceKm = getDistanceKm(position, table.getPosition(rowIndex));
    if (centerDistanceKm - MAX_CITY_RADIUS_KM < nearest.edgeDistanceKm) {
      const radiusKm = estimateRadiusKm(table.getPopulation(rowIndex));
      // Inside several radii, the city whose center is relatively closest ranks first.
      const edgeDistanceKm =
        centerDistanceKm < radiusKm ? centerDistanceKm / radiusKm - 1 : centerDistanceKm - radiusKm;
      if (edgeDistanceKm < nearest.edgeDistanceKm) {
        nearest = { rowIndex, edgeDistanceKm };
      }
    }
  }
  return table.getCity(nearest.rowIndex);
}
