import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Book } from '@/api/generated';
import { useCatalogSearch } from '@/api/hooks/books';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryStateView } from '@/components/QueryStateView';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { spacing } from '@/theme/metrics';

import { BookRow } from './BookRow';
import { getLanguageName } from './languages';

// The provider allows the whole server only a few requests a second.
const SEARCH_DELAY_MS = 500;
const MAX_TEXT_LENGTH = 200;

interface CatalogSearchProps {
  initialText: string;
  onSelect: (book: Book) => void;
  onEnterManually?: (text: string) => void;
}

export function CatalogSearch({ initialText, onSelect, onEnterManually }: CatalogSearchProps) {
  const paddingBottom = useBottomPadding();
  const [text, setText] = useState(initialText);
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const searchQuery = useCatalogSearch(searchText);

  const renderBooks = (books: Book[]) =>
    books.length === 0 ? (
      <EmptyState
        icon={SearchX}
        title="No books found"
        message="Check the spelling, or try fewer words."
      />
    ) : (
      books.map((book, index) => (
        <Fragment key={book.id}>
          {index > 0 && <Divider />}
          <BookRow book={book} onPress={() => onSelect(book)}>
            {book.language ? <Text variant="mono">{getLanguageName(book.language)}</Text> : null}
          </BookRow>
        </Fragment>
      ))
    );

  return (
    <>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder="Title or author"
        autoFocus={initialText === ''}
        maxLength={MAX_TEXT_LENGTH}
        style={styles.field}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.results, { paddingBottom }]}
      >
        {searchText === '' ? (
          <EmptyState
            icon={BookOpen}
            title="Which book?"
            message="Type its title, its author, or both."
          />
        ) : (
          <QueryStateView
            query={searchQuery}
            loadingView={<ListSkeleton rowCount={4} />}
            offlineMessage="The catalog needs a connection."
          >
            {({ results }) => renderBooks(results)}
          </QueryStateView>
        )}
        {onEnterManually && searchText !== '' && !searchQuery.isFetching && (
          <Button
            label="Enter details by hand"
            variant="secondary"
            size="medium"
            onPress={() => onEnterManually(searchText)}
            style={styles.manualButton}
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  results: { paddingHorizontal: spacing.gutter },
  manualButton: { marginTop: spacing.sm },
});
