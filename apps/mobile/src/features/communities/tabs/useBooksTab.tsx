import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import type { Community } from '@/api/generated';
import { useCommunityListings } from '@/api/hooks/communities';
import { flattenPages } from '@/api/pagination';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { ListingRow } from '@/features/listings/ListingRow';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { MAX_SEARCH_TEXT_LENGTH, SEARCH_DELAY_MS } from '../search';
import type { TabContent } from './tabContent';

export function useBooksTab({ id: communityId }: Community, isSelected: boolean): TabContent {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const query = useCommunityListings({ communityId, isEnabled: isSelected }, searchText);

  return {
    query,
    separator: 'line',
    rows: flattenPages(query.data).map((listing) => ({
      id: listing.id,
      element: <ListingRow listing={listing} />,
    })),
    header: (
      <SearchField
        placeholder="Search members' books"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={text}
        onChangeText={setText}
      />
    ),
    emptyView: searchText ? (
      <EmptyState
        icon={SearchX}
        title="No member offers that"
        message="Someone may still have it on a shelf."
        action={{
          label: 'Ask on the board',
          onPress: () => navigation.navigate('CreateBoardPost', { communityId }),
        }}
      />
    ) : (
      <EmptyState
        icon={LibraryBig}
        title="No books yet"
        message="Every book that a member offers shows up here."
        action={{
          label: 'Offer a book',
          icon: Plus,
          onPress: () => navigation.navigate('AddBook', { kind: 'offered' }),
        }}
      />
    ),
  };
}
