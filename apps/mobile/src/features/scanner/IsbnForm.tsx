import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { parseIsbn } from '@/features/books/isbn';
import { spacing } from '@/theme/metrics';

// An ISBN-10 can end in X, which the number pads lack.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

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

  function submit() {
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
        autoCorrect={false}
        autoCapitalize="characters"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="search"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      <Button label="Find book" isDisabled={text.trim() === ''} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
