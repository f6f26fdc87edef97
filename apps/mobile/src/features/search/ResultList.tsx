import { memo, useCallback } from 'react';

import { useSearchResults } from '@/api/hooks/search';
import { PaginatedList } from '@/components/PaginatedList';
import { ListingRow } from '@/features/listings/ListingRow';
import { useIsOnline } from '@/lib/useIsOnline';

import { EmptyResultList } from './EmptyResultList';
import { ResultListHeader } from './ResultListHeader';
import { buildSearchCriteria, type SearchViewProps } from './searchFilters';
import { SearchOfflineState } from './SearchOfflineState';
import { useRecentSearches } from './useRecentSearches';

interface ResultListProps extends SearchViewProps {
  onSelectRecent: (text: string) => void;
}

export const ResultList = memo(function ResultList({ onSelectRecent, ...search }: ResultListProps) {
  const { text, filters } = search;
  const isOnline = useIsOnline();
  const criteria = buildSearchCriteria(text, filters);
  const resultsQuery = useSearchResults(criteria);
  const { addText } = useRecentSearches();
  const saveRecentSearch = useCallback(() => addText(text), [addText, text]);

  if (!isOnline) {
    return <SearchOfflineState />;
  }

  return (
    <PaginatedList
      scrollResetKey={JSON.stringify(criteria)}
      query={resultsQuery}
      renderItem={(result) => (
        <ListingRow listing={result} isWanted={result.is_wanted} onOpen={saveRecentSearch} />
      )}
      header={
        <ResultListHeader
          {...search}
          firstPage={resultsQuery.data?.pages[0]}
          onSelectRecent={onSelectRecent}
        />
      }
      emptyView={<EmptyResultList {...search} />}
      endText={`That's every book within ${filters.radiusKm} km`}
    />
  );
});
