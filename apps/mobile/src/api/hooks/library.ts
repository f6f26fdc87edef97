import {
  queryOptions,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type LibraryItem, type LibraryItemKind, listLibraryItems } from '../generated';
import { fetchAllPages } from '../pagination';
import { persistedQuery } from '../persistedQuery';
import { queryClient } from '../queryClient';

const LIBRARY_KINDS: LibraryItemKind[] = ['offered', 'wanted', 'reading', 'read'];

const LIBRARY_QUERY_KEY = 'library';
const PAGE_SIZE = 500;

/** Reads every page, so that the whole library is readable offline. */
function fetchItems(kind: LibraryItemKind, signal: AbortSignal): Promise<LibraryItem[]> {
  return fetchAllPages((cursor) =>
    listLibraryItems({ query: { kind, cursor, page_size: PAGE_SIZE }, signal }),
  );
}

function buildItemsOptions(kind: LibraryItemKind): UseQueryOptions<LibraryItem[]> {
  return queryOptions<LibraryItem[]>({
    queryKey: [LIBRARY_QUERY_KEY, kind],
    queryFn: ({ signal }) => fetchItems(kind, signal),
    // `useLibrarySync` keeps the data current, so opening a screen starts no request.
    refetchOnMount: false,
    ...persistedQuery,
  });
}

/** The server's items of one kind, without the writes that wait in the outbox. */
export function useStoredLibraryItems(kind: LibraryItemKind): UseQueryResult<LibraryItem[]> {
  return useQuery(buildItemsOptions(kind));
}

function combineItems(results: UseQueryResult<LibraryItem[]>[]): LibraryItem[] {
  return results.flatMap(({ data }) => data ?? []);
}

export function useAllStoredLibraryItems(): LibraryItem[] {
  return useQueries({ queries: LIBRARY_KINDS.map(buildItemsOptions), combine: combineItems });
}

export function getAllStoredLibraryItems(): LibraryItem[] {
  return LIBRARY_KINDS.flatMap(
    (kind) => queryClient.getQueryData<LibraryItem[]>([LIBRARY_QUERY_KEY, kind]) ?? [],
  );
}

/** Keeps the library on the phone while signed in, even if its tab is never opened. */
export function useLibrarySync(): void {
  useQueries({
    queries: LIBRARY_KINDS.map((kind) => ({ ...buildItemsOptions(kind), refetchOnMount: true })),
    combine: () => null,
  });
}

export function invalidateLibrary(kind?: LibraryItemKind): void {
  const queryKey = kind ? [LIBRARY_QUERY_KEY, kind] : [LIBRARY_QUERY_KEY];
  void queryClient.invalidateQueries({ queryKey });
}

/** Matches, listings, threads and exchanges all depend on the library. */
export function invalidateLibraryDependents(): void {
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== LIBRARY_QUERY_KEY,
  });
}

/** Applies the server's answer to a write. A null `item` was deleted. */
export async function cacheLibraryItem(itemId: string, item: LibraryItem | null): Promise<void> {
  for (const kind of LIBRARY_KINDS) {
    const queryKey = [LIBRARY_QUERY_KEY, kind];
    // A fetch that began before the write would put the old state back.
    const wasFetching = queryClient.getQueryState(queryKey)?.fetchStatus !== 'idle';
    await queryClient.cancelQueries({ queryKey });
    const listedItem = item?.kind === kind && item.status !== 'gone' ? item : null;
    const items = queryClient.getQueryData<LibraryItem[]>(queryKey);
    if (items && (listedItem || items.some(({ id }) => id === itemId))) {
      queryClient.setQueryData(queryKey, replaceItem(items, itemId, listedItem));
    }
    if (wasFetching || !items) {
      invalidateLibrary(kind);
    }
  }
}

function replaceItem(
  items: LibraryItem[],
  itemId: string,
  replacement: LibraryItem | null,
): LibraryItem[] {
  if (replacement === null) {
    return items.filter(({ id }) => id !== itemId);
  }
  return items.some(({ id }) => id === itemId)
    ? items.map((item) => (item.id === itemId ? replacement : item))
    : [replacement, ...items];
}
