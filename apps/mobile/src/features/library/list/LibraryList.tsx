import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { LibraryItemKind } from '@/api/generated';
import { useStoredLibraryItems } from '@/api/hooks/library';
import { EmptyState } from '@/components/EmptyState';
import { PaginatedList } from '@/components/PaginatedList';
import { SearchField } from '@/components/SearchField';
import { KIND_LABELS } from '@/features/books/labels';
import { formatCount } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import type { LocalItem } from '../localItems';
import { EmptyLibrary } from './EmptyLibrary';
import { searchItems } from './searchItems';
import { ItemMenu } from './ItemMenu';
import { LibraryRow } from './LibraryRow';

const MIN_ITEM_COUNT_FOR_SEARCH = 20;

interface LibraryListProps {
  kind: LibraryItemKind;
  items: LocalItem[];
}

export function LibraryList({ kind, items }: LibraryListProps) {
  const navigation = useNavigation();
  const { data, error, isError, isFetching, refetch } = useStoredLibraryItems(kind);
  const [searchText, setSearchText] = useState('');
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const visibleItems = useMemo(() => searchItems(items, searchText), [items, searchText]);

  const editItem = useCallback(
    ({ id }: LocalItem) => navigation.navigate('AddBook', { itemId: id }),
    [navigation],
  );
  const openMenu = useCallback(({ id }: LocalItem) => setMenuItemId(id), []);

  // The whole kind is on the phone, so the list has exactly one page.
  const singlePageQuery = {
    data: data && { pages: [{ results: data }] },
    error,
    isError,
    isFetching,
    refetch,
    hasNextPage: false,
    isFetchNextPageError: false,
    fetchNextPage: refetch,
  };

  return (
    <>
      {(items.length >= MIN_ITEM_COUNT_FOR_SEARCH || searchText !== '') && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={`Search ${KIND_LABELS[kind]}`}
          style={styles.search}
        />
      )}
      <PaginatedList<LocalItem>
        query={singlePageQuery}
        items={visibleItems}
        hasGutter={false}
        renderItem={(item) => <LibraryRow item={item} onEdit={editItem} onOpenMenu={openMenu} />}
        emptyView={
          items.length === 0 ? (
            <EmptyLibrary kind={kind} />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No such book here"
              message="Check the spelling, or try another tab."
            />
          )
        }
        endText={formatCount(visibleItems.length, 'book')}
        offlineMessage="Your library will load when you're back online."
      />
      <ItemMenu
        item={items.find(({ id }) => id === menuItemId) ?? null}
        onClose={() => setMenuItemId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
