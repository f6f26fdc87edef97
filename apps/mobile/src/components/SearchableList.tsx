import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { SearchField } from './SearchField';
import { useBottomPadding } from './useBottomPadding';

interface SearchableListProps<Item> {
  placeholder: string;
  searchItems: (query: string) => readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  renderEmptyView?: (query: string) => ReactElement;
}

function renderNothingFound() {
  return <EmptyState icon={SearchX} title="Nothing found" message="Check the spelling." />;
}

/** A search field over a list that is filtered on the device. Fills its parent. */
export function SearchableList<Item>({
  placeholder,
  searchItems,
  keyExtractor,
  renderItem,
  renderEmptyView = renderNothingFound,
}: SearchableListProps<Item>) {
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const items = useMemo(() => searchItems(query), [searchItems, query]);

  return (
    <View style={styles.container}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={placeholder}
        style={styles.field}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={items}
        keyExtractor={keyExtractor}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyView(query)}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={{ paddingBottom, paddingHorizontal: spacing.gutter }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm },
  field: { marginHorizontal: spacing.gutter },
});
