import { getCityTable } from './cityTable';
import { type CityMatch, searchCities } from './searchCities';

const MAX_SUGGESTION_COUNT = 20;

/**
 * Returns the largest cities of the country that `timeZone` is in. An IANA time zone is named after
 * a city, which locates the phone better than its locale does and needs no permission.
 */
export function suggestCities(timeZone: string): CityMatch[] {
  const [, ...locationParts] = timeZone.split('/');
  const country = searchCities(locationParts.at(-1)?.replaceAll('_', ' ') ?? '')[0]?.city.country;
  const table = getCityTable();
  const matchesByCityId = new Map<number, CityMatch>();

  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex += 1) {
    if (table.areas[table.getAreaIndex(rowIndex)]?.country === country) {
      const city = table.getCity(rowIndex);
      matchesByCityId.set(city.id, { city, matchedName: undefined });
    }
    if (matchesByCityId.size === MAX_SUGGESTION_COUNT) {
      break;
    }
  }
  return [...matchesByCityId.values()];
}
