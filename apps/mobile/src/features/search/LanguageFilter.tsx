import { useState } from 'react';

import type { Language } from '@/api/generated';
import { useCurrentUser } from '@/api/hooks/me';
import { LanguagePickerSheet } from '@/features/books/LanguagePickerSheet';
import { getLanguageName } from '@/features/books/languages';
import { toggleValue } from '@/lib/toggleValue';

import { FilterChip } from './FilterChip';
import { FilterSheetFooter } from './FilterSheetFooter';

interface LanguageFilterProps {
  languages: readonly Language[];
  onChange: (languages: Language[]) => void;
}

export function LanguageFilter({ languages, onChange }: LanguageFilterProps) {
  const me = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <FilterChip
        label="Language"
        selectedLabels={languages.map(getLanguageName)}
        onPress={() => setIsOpen(true)}
      />
      <LanguagePickerSheet
        isOpen={isOpen}
        onClose={closeSheet}
        role="checkbox"
        selectedLanguages={languages}
        suggestedLanguages={me.languages}
        onSelect={(language) => onChange(toggleValue(languages, language))}
        footer={
          <FilterSheetFooter
            canReset={languages.length > 0}
            onReset={() => onChange([])}
            onDone={closeSheet}
          />
        }
      />
    </>
  );
}
