import { useState } from 'react';

import type { Language } from '@/api/generated';
import { OptionRow } from '@/components/OptionRow';
import { SearchableList } from '@/components/SearchableList';
import { normalizeSearchText } from '@/lib/normalizeSearchText';

import { LANGUAGE_OPTIONS, type LanguageOption } from './languages';

const COMMON_LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'zh', 'ja', 'ru', 'ar'];

export interface LanguageListProps {
  selectedLanguages: readonly string[];
  onSelect: (language: Language) => void;
  /** Listed first, after the selection. */
  suggestedLanguages?: readonly string[];
  role?: 'radio' | 'checkbox';
}

function sortOptions(firstLanguages: readonly string[]): LanguageOption[] {
  const getRank = ({ value }: LanguageOption) =>
    firstLanguages.includes(value) ? firstLanguages.indexOf(value) : firstLanguages.length;
  return [...LANGUAGE_OPTIONS].sort((first, second) => getRank(first) - getRank(second));
}

export function LanguageList({
  selectedLanguages,
  onSelect,
  suggestedLanguages = [],
  role,
}: LanguageListProps) {
  // Sorted once, so that a row stays where it is when it is selected.
  const [options] = useState(() =>
    sortOptions([...selectedLanguages, ...suggestedLanguages, ...COMMON_LANGUAGES]),
  );

  const searchOptions = (text: string) => {
    const searchText = normalizeSearchText(text);
    return options.filter(({ label }) => normalizeSearchText(label).includes(searchText));
  };

  return (
    <SearchableList
      placeholder="Search languages"
      searchItems={searchOptions}
      keyExtractor={({ value }) => value}
      renderItem={({ value, label }) => (
        <OptionRow
          role={role}
          title={label}
          isSelected={selectedLanguages.includes(value)}
          onPress={() => onSelect(value)}
        />
      )}
    />
  );
}
