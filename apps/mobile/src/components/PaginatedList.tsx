import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Divider } from './Divider';
import { ListSkeleton } from './ListSkeleton';
import { PaginatedListFooter } from './PaginatedListFooter';
import { QueryPlaceholder, type QueryState } from './QueryPlaceholder';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

// Shorter lists end within sight of their first row, and need no closing line.
const MIN_ITEM_COUNT_FOR_END_TEXT = 8;

// FlashList otherwise keeps the old first row in place, which hides a row that was prepended.
const UNANCHORED_SCROLL_POSITION = { disabled: true };

export interface PaginatedQuery<Item> extends QueryState<{ pages: { results: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

type ItemSource<Item> =
  | { query: PaginatedQuery<Item>; items?: undefined }
  | { query: PaginatedQuery<unknown>; items: readonly Item[] | undefined };

type PaginatedListProps<Item> = ItemSource<Item> & {
  renderItem: (item: Item, index: number) => ReactElement | null;
  emptyView: ReactNode;
  loadingView?: ReactNode;
  /** Required for items that have no `id`. */
  keyExtractor?: (item: Item) => string;
  getItemType?: (item: Item) => string;
  header?: ReactElement | null;
  separator?: 'line' | 'gap' | 'none';
  /** False for rows that span the window and bring their own gutter. */
  hasGutter?: boolean;
  endText?: string;
  offlineMessage?: string;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
};

function getItemId(item: unknown): string {
  return (item as { id: string }).id;
}

export function PaginatedList<Item>({
  query,
  items,
  renderItem,
  emptyView,
  loadingView = <ListSkeleton />,
  keyExtractor = getItemId,
  getItemType,
  header,
  separator = 'line',
  hasGutter = true,
  endText = "That's all",
  offlineMessage,
  scrollResetKey,
}: PaginatedListProps<Item>) {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.data?.pages;
  const listItems = useMemo(
    () => items ?? pages?.flatMap((page) => page.results as Item[]) ?? [],
    [items, pages],
  );
  const separators = hasGutter ? SEPARATORS : INSET_SEPARATORS;

  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) {
      void query.fetchNextPage();
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={listItems}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyExtractor}
      getItemType={getItemType}
      ItemSeparatorComponent={separators[separator]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={!hasGutter && styles.gutter}>
          {pages ? (
            emptyView
          ) : (
            <QueryPlaceholder
              query={query}
              loadingView={loadingView}
              offlineMessage={offlineMessage}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <PaginatedListFooter
          hasNextPage={query.hasNextPage}
          hasFailed={query.isFetchNextPageError && !query.isFetching}
          onRetry={loadNextPage}
          endText={listItems.length >= MIN_ITEM_COUNT_FOR_END_TEXT ? endText : undefined}
        />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={UNANCHORED_SCROLL_POSITION}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingBottom, paddingHorizontal: hasGutter ? spacing.gutter : 0 }}
    />
  );
}

function InsetDivider() {
  return <Divider style={styles.insetDivider} />;
}

function Gap() {
  return <View style={styles.gap} />;
}

const SEPARATORS = { line: Divider, gap: Gap, none: undefined };
const INSET_SEPARATORS = { ...SEPARATORS, line: InsetDivider };

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
  insetDivider: { marginHorizontal: spacing.gutter },
  gap: { height: spacing.lg },
});
