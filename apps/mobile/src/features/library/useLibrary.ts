import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { LibraryItem, LibraryItemKind } from '@/api/generated';
import { useAllStoredLibraryItems, useStoredLibraryItems } from '@/api/hooks/library';
import type { BookChoice } from '@/features/books/bookChoice';
import { useOutboxEntries } from '@/outbox/useOutboxEntries';

import { findSameBookItem } from './libraryActions';
import { libraryOutbox } from './libraryOutbox';
import { applyEntries, type LocalItem } from './localItems';

/** Every item of every kind, with the unsent writes applied. */
export function useLibrary(): LocalItem[] {
  const storedItems = useAllStoredLibraryItems();
  const entries = useOutboxEntries(libraryOutbox);
  return useMemo(() => applyEntries(storedItems, entries), [storedItems, entries]);
}

export function useLibraryItems(kind: LibraryItemKind): {
  items: LocalItem[];
  query: UseQueryResult<LibraryItem[]>;
} {
  const allItems = useLibrary();
  const items = useMemo(() => allItems.filter((item) => item.kind === kind), [allItems, kind]);
  return { items, query: useStoredLibraryItems(kind) };
}

/** False until every kind has loaded, when a count of items would be too low. */
export function useIsLibraryLoaded(): boolean {
  return [
    useStoredLibraryItems('offered'),
    useStoredLibraryItems('wanted'),
    useStoredLibraryItems('reading'),
    useStoredLibraryItems('read'),
  ].every(({ data }) => data !== undefined);
}

export function useOwnItem(book: BookChoice, kind: LibraryItemKind): LocalItem | undefined {
  return findSameBookItem(useLibrary(), book, kind);
}
