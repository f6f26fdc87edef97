import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { isConnectionError, isTimeoutError } from '@/api/errors';
import type { Book } from '@/api/generated';
import { fetchBookByIsbn } from '@/api/hooks/books';
import { queryClient } from '@/api/queryClient';

import { type ScanBatch, type ScanBatchStore, updateScan } from './scanBatchStore';

/** Waits for a connection. Any other failure resolves to null, so the user can enter the details. */
function lookUpBook(isbn: string): Promise<Book | null> {
  return queryClient
    .fetchQuery({
      queryKey: ['scanLookup', isbn],
      queryFn: () => fetchBookByIsbn(isbn),
      staleTime: 0,
      retry: (_failureCount, error) => isConnectionError(error) && !isTimeoutError(error),
    })
    .catch(() => null);
}

function findOldestPendingIsbn({ scans }: ScanBatch): string | undefined {
  return scans.filter((scan) => scan.isLookupPending).pop()?.isbn;
}

/** Looks up one scan at a time, which keeps a large offline batch within the catalog's rate limit. */
export function useScanLookups(store: ScanBatchStore, onNotFound: () => void): void {
  const isbn = useStore(store, findOldestPendingIsbn);
  const reportNotFound = useEffectEvent(onNotFound);

  useEffect(() => {
    if (isbn === undefined) {
      return undefined;
    }
    let isCurrent = true;
    void lookUpBook(isbn).then((book) => {
      if (isCurrent) {
        updateScan(store, isbn, { book, isLookupPending: false });
        if (book === null) {
          reportNotFound();
        }
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [store, isbn]);
}
