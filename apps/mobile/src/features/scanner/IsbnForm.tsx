import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { parseIsbn } from '@/features/books/isbn';
import { ISBN_INPUT_PROPS } from '@/features/books/isbnInputProps';
import { spacing } from '@/theme/metrics';

interface IsbnFormProps {
  autoFocus?: boolean;
  onSubmit: (isbn: string) => void;
}

export function IsbnForm({ autoFocus, onSubmit }: IsbnFormProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  function submitIsbn() {
    const isbn = parseIsbn(text);
    if (isbn === null) {
      setError('Invalid ISBN');
      return;
    }
    setText('');
    onSubmit(isbn);
  }

  return (
    <View style={styles.form}>
      <TextField
        label="ISBN"
        placeholder="The 10 or 13 digits by the barcode"
        value={text}
        error={error}
        autoFocus={autoFocus}
        returnKeyType="search"
        {...ISBN_INPUT_PROPS}
        onChangeText={changeText}
        onSubmitEditing={submitIsbn}
      />
      <Button label="Find book" isDisabled={text.trim() === ''} onPress={submitIsbn} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
