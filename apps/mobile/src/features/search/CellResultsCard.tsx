import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { MapCell } from '@/api/generated';
import { type SearchCriteria, useCellResults } from '@/api/hooks/search';
import { flattenPages } from '@/api/pagination';
import { Card } from '@/components/Card';
import { ListSkeleton } from '@/components/ListSkeleton';
import { PaginatedList } from '@/components/PaginatedList';
import { QueryStateView } from '@/components/QueryStateView';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ListingRow } from '@/features/listings/ListingRow';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/metrics';

interface CellResultsCardProps {
  criteria: SearchCriteria;
  cells: readonly MapCell[];
}

export function CellResultsCard({ criteria, cells }: CellResultsCardProps) {
  const resultsQuery = useCellResults(criteria, cells);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  const listingCount = cells.reduce((sum, cell) => sum + cell.count, 0);
  const title = `${formatCount(listingCount, 'book')} around here`;
  const seeAllAction = { label: 'See all', onPress: () => setIsSheetOpen(true) };
  const emptyView = <Text style={styles.emptyText}>These books are no longer on offer.</Text>;

  return (
    <Card style={styles.card}>
      <SectionHeader title={title} action={listingCount > 1 ? seeAllAction : undefined} />
      <QueryStateView query={resultsQuery} loadingView={<ListSkeleton rowCount={1} />}>
        {(data) => {
          const [result] = flattenPages(data);
          return result ? <ListingRow listing={result} isWanted={result.is_wanted} /> : emptyView;
        }}
      </QueryStateView>
      <Sheet isOpen={isSheetOpen} onClose={closeSheet} title={title} size="full">
        <PaginatedList
          query={resultsQuery}
          renderItem={(result) => (
            <ListingRow listing={result} isWanted={result.is_wanted} onOpen={closeSheet} />
          )}
          emptyView={emptyView}
        />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  emptyText: { paddingVertical: spacing.lg },
});
