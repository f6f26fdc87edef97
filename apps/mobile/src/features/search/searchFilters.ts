import type { Genre, Language, LibraryItemCondition, LibraryItemMode } from '@/api/generated';
import type { SearchCriteria } from '@/api/hooks/search';
import type { City } from '@/features/cities/city';

export const MIN_RADIUS_KM = 1;
export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const RADIUS_PRESETS_KM = [2, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM];
export const MAX_SEARCH_TEXT_LENGTH = 300;

export interface SearchFilters {
  radiusKm: number;
  /** Null searches around the user. */
  city: City | null;
  genre: Genre[];
  language: Language[];
  condition: LibraryItemCondition[];
  mode: LibraryItemMode[];
}

export type FilterChangeHandler = (changes: Partial<SearchFilters>) => void;

export interface SearchViewProps {
  /** The trimmed text of the search that is on screen. */
  text: string;
  filters: SearchFilters;
  onChangeFilters: FilterChangeHandler;
}

export const DEFAULT_FILTERS: SearchFilters = {
  radiusKm: DEFAULT_RADIUS_KM,
  city: null,
  genre: [],
  language: [],
  condition: [],
  mode: [],
};

export const CLEARED_BOOK_FILTERS = { genre: [], language: [], condition: [], mode: [] };

export function hasBookFilters({ genre, language, condition, mode }: SearchFilters): boolean {
  return [genre, language, condition, mode].some((values) => values.length > 0);
}

/** The next preset above `radiusKm`, or undefined at the maximum. */
export function getWiderRadiusKm(radiusKm: number): number | undefined {
  return RADIUS_PRESETS_KM.find((presetKm) => presetKm > radiusKm);
}

export function buildSearchCriteria(text: string, filters: SearchFilters): SearchCriteria {
  const { radiusKm, city, ...bookFilters } = filters;
  return { ...bookFilters, text: text || undefined, radius_km: radiusKm, city: city?.id };
}
