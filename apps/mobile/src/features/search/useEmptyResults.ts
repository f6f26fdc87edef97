import type { ButtonProps } from '@/components/Button';

import {
  CLEARED_BOOK_FILTERS,
  getWiderRadiusKm,
  hasBookFilters,
  type SearchViewProps,
} from './searchFilters';
import { useAddToWanted } from './useAddToWanted';

interface EmptyResults {
  title: string;
  message: string;
  actions: Pick<ButtonProps, 'label' | 'onPress'>[];
}

/** What the list and the map say, and offer, when a search finds nothing. */
export function useEmptyResults({ text, filters, onChangeFilters }: SearchViewProps): EmptyResults {
  const addToWanted = useAddToWanted(text);
  const isBrowsing = text === '' && !hasBookFilters(filters);
  const widerRadiusKm = getWiderRadiusKm(filters.radiusKm);
  const actions = [
    widerRadiusKm !== undefined && {
      label: `Search within ${widerRadiusKm} km`,
      onPress: () => onChangeFilters({ radiusKm: widerRadiusKm }),
    },
    { label: 'Add to wanted', onPress: addToWanted },
    hasBookFilters(filters) && {
      label: 'Clear filters',
      onPress: () => onChangeFilters(CLEARED_BOOK_FILTERS),
    },
  ];

  return {
    title: `${isBrowsing ? 'No books' : 'Not found'} within ${filters.radiusKm} km${filters.city ? ` of ${filters.city.name}` : ''}`,
    message: "Add a book to Wanted, and we'll match you when it's offered.",
    actions: actions.filter((action) => action !== false),
  };
}
