import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BoardPostKind, Book } from '@/api/generated';
import { useStoredLibraryItems } from '@/api/hooks/library';
import { Button } from '@/components/Button';
import { CoverCarousel } from '@/components/CoverCarousel';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { SectionHeader } from '@/components/SectionHeader';
import { BookPickerSheet } from '@/features/books/BookPickerSheet';
import { BookRow } from '@/features/books/BookRow';
import { getCoverSource } from '@/features/books/bookText';
import { spacing } from '@/theme/metrics';

const MAX_SUGGESTION_COUNT = 12;
const SUGGESTION_SOURCES = {
  seeking: { libraryKind: 'wanted', title: 'Books you want' },
  have: { libraryKind: 'offered', title: 'Books you offer' },
} as const;

interface BoardBookFieldProps {
  postKind: BoardPostKind;
  book: Book | null;
  onChange: (book: Book | null) => void;
}

export function BoardBookField({ postKind, book, onChange }: BoardBookFieldProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { libraryKind, title } = SUGGESTION_SOURCES[postKind];
  const { data: items = [] } = useStoredLibraryItems(libraryKind);
  const suggestions = items.slice(0, MAX_SUGGESTION_COUNT).map((item) => ({
    key: item.id,
    label: item.book.title,
    cover: getCoverSource(item.book),
    onPress: () => onChange(item.book),
  }));

  return (
    <Field label="Book (optional)">
      {book ? (
        <BookRow
          book={book}
          trailing={<IconButton icon={X} label="Remove book" onPress={() => onChange(null)} />}
        />
      ) : (
        <Button
          label="Find a book"
          icon={Search}
          variant="secondary"
          size="medium"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {!book && suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <SectionHeader title={title} />
          <CoverCarousel items={suggestions} />
        </View>
      )}
      <BookPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: spacing.md, marginTop: spacing.md },
});
