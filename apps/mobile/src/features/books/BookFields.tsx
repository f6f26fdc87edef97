import Languages from 'lucide-react-native/icons/languages';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { useCurrentUser } from '@/api/hooks/me';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { MultiChipGroup } from '@/components/MultiChipGroup';
import { Sheet } from '@/components/Sheet';

import type { BookFormValues } from './bookForm';
import { GENRE_LABELS, GENRE_OPTIONS } from './labels';
import { LanguagePickerSheet } from './LanguagePickerSheet';
import { getLanguageName } from './languages';

/** The title, author, language and genre fields of the surrounding form. */
export function BookFields() {
  const { languages } = useCurrentUser();
  const { control, setFocus } = useFormContext<BookFormValues>();
  const { field: language } = useController({ control, name: 'language' });
  const { field: genres } = useController({ control, name: 'genres' });
  const hasAuthor = useWatch({ control, name: 'authors' }).trim() !== '';
  const [openSheet, setOpenSheet] = useState<'language' | 'genres' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoCapitalize="sentences"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('authors')}
      />
      <FormTextField
        control={control}
        name="authors"
        label="Author"
        hint={
          hasAuthor
            ? 'Separate several authors with a semicolon.'
            : 'A book with no author matches by ISBN only.'
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListGroup>
        <ListRow
          icon={Languages}
          title="Language"
          value={getLanguageName(language.value)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={Tag}
          title="Genre"
          value={genres.value.map((genre) => GENRE_LABELS[genre]).join(', ') || 'Optional'}
          onPress={() => setOpenSheet('genres')}
        />
      </ListGroup>
      <LanguagePickerSheet
        isOpen={openSheet === 'language'}
        onClose={closeSheet}
        selectedLanguages={[language.value]}
        suggestedLanguages={languages}
        onSelect={(code) => {
          language.onChange(code);
          closeSheet();
        }}
      />
      <Sheet
        isOpen={openSheet === 'genres'}
        onClose={closeSheet}
        title="Genre"
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <MultiChipGroup
          label="Genre"
          options={GENRE_OPTIONS}
          values={genres.value}
          onChange={genres.onChange}
        />
      </Sheet>
    </>
  );
}
