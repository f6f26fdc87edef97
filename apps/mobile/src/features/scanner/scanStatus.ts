import type { LibraryItemKind } from '@/api/generated';
import { findSameBookItem } from '@/features/library/libraryActions';
import type { LocalItem } from '@/features/library/localItems';

import type { Scan } from './scanBatchStore';

export type ScanStatus = 'pending' | 'notFound' | 'inLibrary' | 'ready';

export function allowsDuplicate(scan: Scan, kind: LibraryItemKind): boolean {
  return kind === 'offered' && scan.isAdditionalCopy === true;
}

export function getScanStatus(
  scan: Scan,
  kind: LibraryItemKind,
  libraryItems: readonly LocalItem[],
): ScanStatus {
  if (scan.book === null) {
    return scan.isLookupPending ? 'pending' : 'notFound';
  }
  return !allowsDuplicate(scan, kind) && findSameBookItem(libraryItems, scan.book, kind)
    ? 'inLibrary'
    : 'ready';
}
