export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Rounds to 0.01 degree, about 1 km: the highest precision at which a user's position is sent. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lng: Math.round(lng * 100) / 100 };
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

export function offsetNorth({ lat, lng }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_DEGREE, lng };
}

export function isSamePosition(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lng === second.lng;
}
