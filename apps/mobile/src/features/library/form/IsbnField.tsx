import { useFormContext } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/FormTextField';
import { compactIsbn, parseIsbn } from '@/features/books/isbn';
import { ISBN_INPUT_PROPS } from '@/features/books/isbnInputProps';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import type { ItemFormValues } from './itemForm';
import type { BookSelection } from './useBookSelection';

const ISBN13_LENGTH = 13;

/** One in eleven ISBN-13s begins with ten digits that are also a valid ISBN-10. */
function isIsbnComplete(text: string): boolean {
  const digits = compactIsbn(text);
  return digits.length >= ISBN13_LENGTH || (!/^97[89]/.test(digits) && parseIsbn(text) !== null);
}

export function IsbnField({ selection }: { selection: BookSelection }) {
  const { colors } = useTheme();
  const { control, getValues, trigger, clearErrors, setFocus } = useFormContext<ItemFormValues>();
  const { lookup } = selection;

  const checkIsbn = () => {
    void trigger('isbn');
    const isbn13 = parseIsbn(getValues('isbn'));
    if (isbn13 !== null) {
      selection.lookUpIsbn(isbn13);
    }
  };

  const handleChangeText = (text: string) => {
    selection.cancelLookup();
    if (isIsbnComplete(text)) {
      checkIsbn();
    } else {
      clearErrors('isbn');
    }
  };

  const handleBlur = () => {
    if (!isIsbnComplete(getValues('isbn'))) {
      checkIsbn();
    }
  };

  return (
    <>
      <FormTextField
        control={control}
        name="isbn"
        label="ISBN"
        placeholder="Optional. Fills in the rest."
        returnKeyType="next"
        {...ISBN_INPUT_PROPS}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
        onSubmitEditing={() => setFocus('title')}
        trailing={
          lookup.status === 'loading' && (
            <ActivityIndicator
              aria-label="Looking up the ISBN"
              color={colors.textSecondary}
              style={styles.spinner}
            />
          )
        }
      />
      {(lookup.status === 'notFound' || lookup.status === 'failed') && (
        <Banner
          tone="warning"
          message="Not found — enter details"
          action={lookup.status === 'failed' ? { label: 'Retry', onPress: checkIsbn } : undefined}
        />
      )}
      {lookup.status === 'suggested' && (
        <Banner
          tone="info"
          message={`This ISBN is “${lookup.book.title}”.`}
          action={{ label: 'Use it', onPress: () => selection.selectBook(lookup.book) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { marginRight: spacing.md },
});
