import type { Coordinates } from '@/lib/geo';

export interface City extends Coordinates {
  /** GeoNames id, the same as on the server. */
  id: number;
  name: string;
  region: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  countryName: string;
}

export function formatCityArea({ name, region, countryName }: City): string {
  const hasDistinctRegion = region !== '' && region !== name && region !== countryName;
  return hasDistinctRegion ? `${region}, ${countryName}` : countryName;
}
