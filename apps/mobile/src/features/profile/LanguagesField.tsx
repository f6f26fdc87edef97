import Plus from 'lucide-react-native/icons/plus';
import { useImperativeHandle, useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Language } from '@/api/generated';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { useScrollTarget } from '@/components/useScrollTarget';
import { LanguagePickerSheet } from '@/features/books/LanguagePickerSheet';
import { getLanguageName } from '@/features/books/languages';
import { toggleValue } from '@/lib/toggleValue';

import type { ProfileValues } from './profileForm';

const SUGGESTED_LANGUAGES: Language[] = ['en', 'es', 'pt', 'fr', 'de'];

export function LanguagesField({ control }: { control: Control<ProfileValues> }) {
  const { field, fieldState } = useController({ control, name: 'languages' });
  const { onLayout, scrollIntoView } = useScrollTarget();
  // The form focuses its first invalid field, which can be below the visible area.
  useImperativeHandle(field.ref, () => ({ focus: scrollIntoView }));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Fixed at mount, so that a chip keeps its position when it is toggled.
  const [initialLanguages] = useState(field.value);
  const chipLanguages = [...new Set([...initialLanguages, ...SUGGESTED_LANGUAGES, ...field.value])];

  const toggleLanguage = (language: Language) => field.onChange(toggleValue(field.value, language));
  const closePicker = () => setIsPickerOpen(false);

  return (
    <Field label="Languages you read" error={fieldState.error?.message} onLayout={onLayout}>
      <ChipRow role="group" aria-label="Languages you read">
        {chipLanguages.map((language) => (
          <Chip
            key={language}
            role="checkbox"
            label={getLanguageName(language)}
            isSelected={field.value.includes(language)}
            onPress={() => toggleLanguage(language)}
          />
        ))}
        <Chip
          label="More"
          accessibilityLabel="More languages"
          icon={Plus}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipRow>
      <LanguagePickerSheet
        isOpen={isPickerOpen}
        onClose={closePicker}
        role="checkbox"
        selectedLanguages={field.value}
        onSelect={toggleLanguage}
        footer={<Button label="Done" onPress={closePicker} />}
      />
    </Field>
  );
}
