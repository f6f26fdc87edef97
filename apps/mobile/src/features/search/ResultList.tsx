import { memo, useCallback } from 'react';

import { useSearchResults } from '@/api/hooks/search';
import { OfflineState } from '@/components/OfflineState';
import { PaginatedList } from '@/components/PaginatedList';
import { ListingRow } from '@/features/listings/ListingRow';
import { useIsOnline } from '@/lib/useIsOnline';

import { EmptyResultList } from './EmptyResultList';
import { ResultListHeader } from './ResultListHeader';
import { buildSearchCriteria, type SearchViewProps } from './searchFilters';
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
    return <OfflineState message="Search needs a connection. Your library and chats still work." />;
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
