import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/theme/metrics';

import { RecentSearchChips } from './RecentSearchChips';
import { CLEARED_BOOK_FILTERS, hasBookFilters, type SearchViewProps } from './searchFilters';
import { useAddToWanted } from './useAddToWanted';

interface ResultListHeaderProps extends SearchViewProps {
  isCorrected: boolean;
  onSelectRecent: (text: string) => void;
}

export function ResultListHeader({
  text,
  filters,
  onChangeFilters,
  isCorrected,
  onSelectRecent,
}: ResultListHeaderProps) {
  const addToWanted = useAddToWanted(text);
  const clearAction = {
    label: 'Clear filters',
    onPress: () => onChangeFilters(CLEARED_BOOK_FILTERS),
  };

  return (
    <View style={styles.header}>
      {text === '' && <RecentSearchChips onSelect={onSelectRecent} />}
      {isCorrected && (
        <Banner
          tone="info"
          message="No exact match, so these are spelled nearly the same."
          action={{ label: 'Add to wanted', onPress: addToWanted }}
        />
      )}
      <SectionHeader
        title={filters.city ? `Around ${filters.city.name}` : 'Nearest first'}
        action={hasBookFilters(filters) ? clearAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.md },
});
