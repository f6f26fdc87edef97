import { StyleSheet, View } from 'react-native';

import type { SearchPage } from '@/api/generated';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme/metrics';

import { RecentSearchChips } from './RecentSearchChips';
import {
  CLEARED_BOOK_FILTERS,
  hasBookFilters,
  type SearchFilters,
  type SearchViewProps,
} from './searchFilters';
import { useAddToWanted } from './useAddToWanted';

interface ResultListHeaderProps extends SearchViewProps {
  firstPage: SearchPage | undefined;
  onSelectRecent: (text: string) => void;
}

function getTitle(firstPage: SearchPage | undefined, { city }: SearchFilters): string {
  if (firstPage?.results.length === 0) {
    return 'No results';
  }
  if (firstPage?.is_corrected) {
    return 'Similar spellings';
  }
  return city ? `Around ${city.name}` : 'Nearest first';
}

export function ResultListHeader({
  text,
  filters,
  onChangeFilters,
  firstPage,
  onSelectRecent,
}: ResultListHeaderProps) {
  const isEmpty = firstPage?.results.length === 0;
  const addToWanted = useAddToWanted(text);
  const clearAction = hasBookFilters(filters)
    ? { label: 'Clear filters', onPress: () => onChangeFilters(CLEARED_BOOK_FILTERS) }
    : undefined;
  // Corrected results may all be other books than the one that the user means.
  const action = firstPage?.is_corrected
    ? { label: 'Add to wanted', onPress: addToWanted }
    : clearAction;

  return (
    <View style={styles.header}>
      {text === '' && <RecentSearchChips onSelect={onSelectRecent} />}
      {(action || !isEmpty) && (
        <SectionHeader title={getTitle(firstPage, filters)} action={action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.md },
});
