import { memo } from 'react';

import type { LibraryItemMode } from '@/api/generated';
import type { ChipOption } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { CONDITION_OPTIONS, GENRE_OPTIONS } from '@/features/books/labels';

import { CityFilter } from './CityFilter';
import { LanguageFilter } from './LanguageFilter';
import { RadiusFilter } from './RadiusFilter';
import type { FilterChangeHandler, SearchFilters } from './searchFilters';
import { ValueFilter } from './ValueFilter';

const MODE_FILTER_OPTIONS: ChipOption<LibraryItemMode>[] = [
  { value: 'exchange', label: 'Swap only' },
  { value: 'give', label: 'Gift only' },
  { value: 'either', label: 'Either' },
];

interface FilterBarProps {
  filters: SearchFilters;
  onChange: FilterChangeHandler;
}

export const FilterBar = memo(function FilterBar({ filters, onChange }: FilterBarProps) {
  return (
    <ChipRow isScrollable role="group" aria-label="Filters">
      <RadiusFilter radiusKm={filters.radiusKm} onChange={(radiusKm) => onChange({ radiusKm })} />
      <ValueFilter
        label="Genre"
        options={GENRE_OPTIONS}
        values={filters.genre}
        onChange={(genre) => onChange({ genre })}
      />
      <LanguageFilter
        languages={filters.language}
        onChange={(language) => onChange({ language })}
      />
      <ValueFilter
        label="Condition"
        options={CONDITION_OPTIONS}
        values={filters.condition}
        onChange={(condition) => onChange({ condition })}
      />
      <ValueFilter
        label="Swap or gift"
        options={MODE_FILTER_OPTIONS}
        values={filters.mode}
        onChange={(mode) => onChange({ mode })}
      />
      <CityFilter city={filters.city} onChange={(city) => onChange({ city })} />
    </ChipRow>
  );
});
