import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { BookFields } from '@/features/books/BookFields';
import { BookPickerSheet } from '@/features/books/BookPickerSheet';
import { BookRow } from '@/features/books/BookRow';
import { GENRE_LABELS } from '@/features/books/labels';
import { getLanguageName } from '@/features/books/languages';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { IsbnField } from './IsbnField';
import type { ItemFormValues } from './itemForm';
import type { BookSelection } from './useBookSelection';

const SUMMARY_COVER_WIDTH = 60;

interface BookSectionProps {
  selection: BookSelection;
  isLocked: boolean;
}

/** A summary of the chosen book, or the ways to choose or describe one. */
export function BookSection({ selection, isLocked }: BookSectionProps) {
  const { getValues, setValue } = useFormContext<ItemFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { sourceBook } = selection;

  if (sourceBook && !selection.isEditing) {
    const [language, [genre]] = getValues(['language', 'genres']);
    return (
      <Card style={styles.summary}>
        <BookRow
          book={sourceBook}
          coverWidth={SUMMARY_COVER_WIDTH}
          trailing={
            !isLocked && (
              <TextLink
                label="Edit"
                accessibilityLabel="Edit book details"
                onPress={selection.startEditing}
              />
            )
          }
        >
          <Text variant="mono" style={styles.details}>
            {joinDetails([language && getLanguageName(language), genre && GENRE_LABELS[genre]])}
          </Text>
        </BookRow>
      </Card>
    );
  }

  const keepSearchTextAsTitle = (text: string) => {
    if (getValues('title') === '') {
      setValue('title', text, { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <>
      <Button
        label="Search by title or author"
        icon={Search}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      <IsbnField selection={selection} />
      <BookFields />
      <BookPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        initialText={getValues('title')}
        onSelect={selection.selectBook}
        onEnterManually={keepSearchTextAsTitle}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 6 },
  details: { marginTop: spacing.xs },
});
