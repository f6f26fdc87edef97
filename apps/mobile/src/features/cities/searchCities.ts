import { normalizeSearchText } from '@/lib/normalizeSearchText';

import type { City } from './city';
import { getCityTable } from './cityTable';

export interface CityMatch {
  city: City;
  /** The name that matched, when it is a district's or in another language. */
  matchedName: string | undefined;
}

interface SearchIndex {
  /** `|name|other name|` for each row. */
  nameKeys: string[];
  /** ` region country code` for each area. */
  areaKeys: string[];
}

const MAX_MATCH_COUNT = 30;
const MAX_QUERY_WORD_COUNT = 8;

let searchIndex: SearchIndex | undefined;

export function getCitySearchIndex(): SearchIndex {
  const { names, areas } = getCityTable();
  searchIndex ??= {
    nameKeys: normalizeSearchText(`|${names.join('|\n|')}|`)
      .replace(/ ?\| ?/g, '|')
      .split('\n'),
    areaKeys: areas.map(
      (area) => ` ${normalizeSearchText(`${area.region} ${area.countryName} ${area.country}`)}`,
    ),
  };
  return searchIndex;
}

/**
 * Finds cities by the start of any word of any of their names. Trailing words that are not part of
 * a name narrow by region or country, as in "paris texas".
 */
export function searchCities(query: string): CityMatch[] {
  const words = normalizeSearchText(query)
    .split(/[\s|]+/)
    .filter(Boolean);
  if (words.length > MAX_QUERY_WORD_COUNT) {
    return [];
  }
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount -= 1) {
    const name = words.slice(0, nameWordCount).join(' ');
    const rowIndexes = findRows(name, words.slice(nameWordCount));
    if (rowIndexes.length > 0) {
      return buildMatches(rowIndexes, name);
    }
  }
  return [];
}

/** Returns whole-name matches, then name prefixes, then word prefixes; by population in each. */
function findRows(name: string, areaWords: string[]): number[] {
  const table = getCityTable();
  const { nameKeys, areaKeys } = getCitySearchIndex();
  const ranks = [`|${name}|`, `|${name}`, ` ${name}`].map((pattern) => ({
    pattern,
    rowIndexes: [] as number[],
  }));

  nameKeys.forEach((nameKey, rowIndex) => {
    const rank = nameKey.includes(name) && ranks.find(({ pattern }) => nameKey.includes(pattern));
    if (
      rank &&
      areaWords.every((word) => areaKeys[table.getAreaIndex(rowIndex)]?.includes(` ${word}`))
    ) {
      rank.rowIndexes.push(rowIndex);
    }
  });
  return ranks.flatMap((rank) => rank.rowIndexes);
}

function buildMatches(rowIndexes: number[], name: string): CityMatch[] {
  const table = getCityTable();
  const matchesByCityId = new Map<number, CityMatch>();
  for (const rowIndex of rowIndexes) {
    const city = table.getCity(rowIndex);
    if (!matchesByCityId.has(city.id)) {
      const matchedName = [city.name, ...(table.names[rowIndex]?.split('|') ?? [])].find(
        (candidate) => normalizeSearchText(candidate).includes(name),
      );
      matchesByCityId.set(city.id, {
        city,
        matchedName: matchedName === city.name ? undefined : matchedName,
      });
    }
    if (matchesByCityId.size === MAX_MATCH_COUNT) {
      break;
    }
  }
  return [...matchesByCityId.values()];
}
